import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { ThemedTextInput } from "./themed-text-input";
import { verbatimInputProps } from "./verbatim-input-props";

interface SearchFieldProps {
  /** The placeholder and accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Includes the page's side margins. */
export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Icon icon={Search} />
      <ThemedTextInput
        {...verbatimInputProps}
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton icon={X} label="Clear search" onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, fonts, fontSizes, radii, spacing }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing[8],
    marginTop: spacing[4],
    marginHorizontal: spacing[16],
    paddingLeft: spacing[12],
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  input: {
    flex: 1,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: fontSizes.interface,
  },
}));
