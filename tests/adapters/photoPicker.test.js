import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { photoPicker } from "../../adapters/photoPicker.js";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

test("crops a wide photo to its centre and resizes it to 256 pixels", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///photo.heic", width: 4000, height: 3000 }],
  });
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ saveAsync: async () => ({ base64: "photo" }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);

  await photoPicker.choosePhoto();

  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 256, height: 256 });
});

test("gives null when the player cancels", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.choosePhoto()).toBeNull();
});
