import NetInfo from "@react-native-community/netinfo";
import { network } from "../../adapters/network.js";

test.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected %s as online %s", (isConnected, expectedIsOnline) => {
  const onChange = jest.fn();
  network.subscribeToConnection(onChange);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(onChange).toHaveBeenCalledWith(expectedIsOnline);
});
