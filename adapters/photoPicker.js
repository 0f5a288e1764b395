import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const PHOTO_SIZE = 256;
const JPEG_QUALITY = 0.8;

export const photoPicker = {
  /**
   * Returns a square JPEG in base64, or null when cancelled. The system picker needs no
   * permission, and encoding the image again drops its location metadata.
   */
  async choosePhoto() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsEditing: true,
      aspect: [1, 1],
    });
    if (result.canceled) return null;

    // iOS lets the player zoom out of the square in its editor.
    const [{ uri, width, height }] = result.assets;
    const side = Math.min(width, height);
    const image = await ImageManipulator.manipulate(uri)
      .crop({
        originX: Math.floor((width - side) / 2),
        originY: Math.floor((height - side) / 2),
        width: side,
        height: side,
      })
      .resize({ width: PHOTO_SIZE, height: PHOTO_SIZE })
      .renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    return base64;
  },
};
