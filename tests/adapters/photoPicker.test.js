import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { photoPicker } from "../../adapters/photoPicker.js";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

/** Makes the system picker return a 4000×3000 photo. Returns the mock that manipulates it. */
function mockLandscapePhoto() {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///photo.heic", width: 4000, height: 3000 }],
  });
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ saveAsync: async () => ({ base64: "photo" }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test("crops a landscape photo to its central square", async () => {
  const { crop } = mockLandscapePhoto();

  await photoPicker.choosePhoto();

  expect(crop).toHaveBeenCalledWith({ originX: 500, originY: 0, width: 3000, height: 3000 });
});

test("resizes a photo to 256 pixels", async () => {
  const { resize } = mockLandscapePhoto();

  await photoPicker.choosePhoto();

  expect(resize).toHaveBeenCalledWith({ width: 256, height: 256 });
});

test("gives null when the player cancels", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.choosePhoto()).toBeNull();
});
