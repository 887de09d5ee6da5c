import type { ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { colors, radius, sizes, space } from "@/theme/tokens";
import { faultyLook, FieldFrame, inputLook, type InputProps, useAttention } from "./FieldFrame";
import { Icon } from "./Icon";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

/** The keyboard and the help that suit each kind of text. */
const KEYBOARDS = {
  words: { autoCapitalize: "sentences" },
  name: { autoCapitalize: "words", autoCorrect: false },
  // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
  paragraph: { autoCapitalize: "sentences", multiline: true, scrollEnabled: false },
  verbatim: VERBATIM,
  // On iOS's default keyboard, Smart Punctuation replaces quotes and hyphens even with `autoCorrect` off.
  secret: { ...VERBATIM, keyboardType: "ascii-capable", smartInsertDelete: false },
  email: { ...VERBATIM, inputMode: "email" },
  url: { ...VERBATIM, inputMode: "url" },
  phone: { ...VERBATIM, inputMode: "tel" },
  decimal: { ...VERBATIM, inputMode: "decimal" },
  code: { ...VERBATIM, inputMode: "numeric", autoComplete: "one-time-code" },
} satisfies Record<string, TextInputProps>;

interface Props
  extends
    InputProps,
    Pick<TextInputProps, "autoFocus" | "autoComplete" | "placeholder" | "onBlur" | "selectTextOnFocus"> {
  keyboard?: keyof typeof KEYBOARDS;
  onSubmit?(): void;
}

export function Field({
  label,
  error,
  hint,
  aside,
  attention,
  keyboard = "words",
  onChange,
  onSubmit,
  ...rest
}: Props): ReactNode {
  const input = useAttention<TextInput>(attention);
  const isParagraph = keyboard === "paragraph";
  return (
    <FieldFrame {...{ label, error, hint, aside }}>
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        // A borrowed computer must not offer a family's details to its next user.
        autoComplete="off"
        placeholderTextColor={colors.placeholder}
        onChangeText={onChange}
        onSubmitEditing={isParagraph ? undefined : onSubmit}
        {...KEYBOARDS[keyboard]}
        {...rest}
        style={[inputLook, isParagraph && styles.paragraph, Boolean(error) && faultyLook]}
      />
    </FieldFrame>
  );
}

export function SearchField({
  label,
  value,
  onChange,
}: Pick<InputProps, "label" | "value" | "onChange">): ReactNode {
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder="Search"
        placeholderTextColor={colors.muted}
        autoComplete="off"
        enterKeyHint="search"
        clearButtonMode="while-editing"
        {...VERBATIM}
        value={value}
        onChangeText={onChange}
        style={[inputLook, styles.searchInput, { paddingLeft: sizes.target, borderRadius: radius.pill }]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search-outline" color={colors.muted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { minHeight: 76, paddingVertical: 14, textAlignVertical: "top" },
  search: { justifyContent: "center" },
  searchInput: { width: "100%" },
  searchIcon: { position: "absolute", left: space.lg, pointerEvents: "none" },
});
