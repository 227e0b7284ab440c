import { Share } from "react-native";

/** False where no share sheet opened. Whether anything was sent cannot be known. */
export async function openShareSheet(message) {
  try {
    await Share.share({ message });
    return true;
  } catch (error) {
    // A browser reports a cancelled sheet as an error.
    return error.name === "AbortError";
  }
}
