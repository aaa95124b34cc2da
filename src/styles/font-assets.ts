import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import codeBoldFont from "@generated/code-bold.ttf";
import codeRegularFont from "@generated/code-regular.ttf";
import { fonts } from "./tokens";

export const fontAssets = {
  [fonts.regular]: Inter_400Regular,
  [fonts.italic]: Inter_400Regular_Italic,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.code]: codeRegularFont,
  [fonts.codeBold]: codeBoldFont,
};
