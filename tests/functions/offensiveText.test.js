import { isOffensiveText } from "../../functions/common/offensiveText.js";

test.each([
  "Hancock",
  "Yoshito",
  "Scunthorpe Park",
  "Dick Smith",
  "Van Dyke",
  "Cummings",
  "Analía",
  "Bich Ngoc",
  "Fukuda",
  "Kike",
  "Nigar",
  "Wankhede",
  "Río Negro",
  "455 Main Street",
  "Pass and assist",
])("accepts %s", (text) => {
  expect(isOffensiveText(text)).toBe(false);
});

test.each(["FUCK off", "sh1t", "a$$hole", "no bullshit", "xXfuckerXx", "dickhead"])(
  "refuses %s",
  (text) => {
    expect(isOffensiveText(text)).toBe(true);
  },
);
