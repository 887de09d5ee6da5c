import { createContext, type ReactNode, use } from "react";
import { KeyboardAvoidingView, type NativeScrollEvent, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, sizes, space } from "@/theme/tokens";
import { usePageTitle } from "./browserHooks";
import { DOCK_CLEARANCE } from "./Dock";
import { ScreenDoubleTapGuard } from "./DoubleTapGuard";
import { Header, type HeaderProps } from "./Header";
import { useWide } from "./layout";
import { Wash } from "./Wash";

/** The navigation around a screen: it leaves room for a dock, and shares a sidebar's wash. */
export const SurroundContext = createContext<"dock" | "sidebar" | null>(null);

export interface PageProps {
  /** The browser tab's title. Browsers keep it in their history, so it never names anyone. */
  pageTitle: string;
  /** `form` is a narrow column; `page` spreads over a wide window. */
  width?: "form" | "page";
  /** The main action: always in view, at the bottom on a phone and right after the content in a wide window. */
  footer?: ReactNode;
  /** `centered` in the window, or `fixed` to it for content that scrolls by itself. */
  layout?: "top" | "centered" | "fixed";
  /** White instead of the wash. */
  plain?: boolean;
  onNearEnd?(): void;
  children?: ReactNode;
}

/** The frame of every screen: safe areas, scrolling, and room for the keyboard. */
export function Page({
  pageTitle,
  width = "form",
  footer,
  layout = "top",
  plain,
  onNearEnd,
  children,
}: PageProps): ReactNode {
  usePageTitle(pageTitle);
  const insets = useSafeAreaInsets();
  const surround = use(SurroundContext);
  const wide = useWide();

  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const column = [styles.column, { maxWidth: sizes[width] }, wide && width === "page" && styles.wideColumn];
  const bottom = insets.bottom + space.xl + (surround === "dock" ? DOCK_CLEARANCE : 0);
  const content = [
    column,
    { paddingTop: wide ? space.xxl : space.xl, paddingBottom: footer ? space.lg : bottom },
  ];
  const centered = layout === "centered";
  // A centered page's footer holds "Hold to send alert", which must accept a touch immediately.
  const FooterContainer = centered ? View : ScreenDoubleTapGuard;

  function onScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    if (contentOffset.y + 2 * layoutMeasurement.height > contentSize.height) onNearEnd?.();
  }

  return (
    <View role="main" style={[styles.fill, safeArea, plain && styles.plain, plain && wide && styles.sheet]}>
      {!plain && surround !== "sidebar" && <Wash />}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, centered && styles.centered]}>
        {layout === "fixed" ? (
          <View style={[styles.fill, content]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onScroll={onNearEnd && (({ nativeEvent }) => onScroll(nativeEvent))}
            // Such a page may have all of its controls in the footer, and must still scroll by keyboard.
            tabIndex={centered && footer && !wide ? 0 : undefined}
            style={Boolean(footer) && wide && styles.hugging}
            contentContainerStyle={[content, centered && styles.centered]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <FooterContainer style={[column, styles.footer, { paddingBottom: bottom }]}>
            {footer}
          </FooterContainer>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export type ScreenProps = HeaderProps & Omit<PageProps, "pageTitle"> & { pageTitle?: string };

/** A page under the usual header. */
export function Screen({
  title,
  kicker,
  onBack,
  closes,
  actions,
  pageTitle = title,
  children,
  ...page
}: ScreenProps): ReactNode {
  return (
    <Page pageTitle={pageTitle} {...page}>
      <Header {...{ title, kicker, onBack, closes, actions }} />
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  plain: { backgroundColor: colors.white },
  sheet: { margin: space.xl, borderRadius: radius.card, overflow: "hidden" },
  column: { width: "100%", alignSelf: "center", gap: space.md, paddingHorizontal: space.xl },
  wideColumn: { paddingHorizontal: space.xxl },
  centered: { flexGrow: 1, justifyContent: "center" },
  hugging: { flexGrow: 0 },
  footer: { paddingTop: space.sm },
});
