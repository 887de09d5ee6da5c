import { router } from "expo-router";
import type { ReactNode } from "react";
import { AuthPage } from "@/components/auth/AuthPage";
import { RevokedNotice } from "@/components/auth/RevokedNotice";
import { useApp } from "@/state/contexts";
import { Button } from "@/ui/Button";
import { List } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

const CREATE = { label: "Create account", onPress: () => router.push("/create-account") };
const SIGN_IN = { label: "Sign in", onPress: () => router.push("/sign-in") };

export default function Welcome(): ReactNode {
  // Whoever comes to the web account has most likely lost a phone.
  const [main, other] = useApp().device.phone ? [CREATE, SIGN_IN] : [SIGN_IN, CREATE];
  const footer = (
    <>
      <Button {...main} />
      <Button look="quiet" {...other} />
      <Text variant="secondary" centered>
        Free for 30 days. Alerts always work.
      </Text>
    </>
  );
  return (
    <AuthPage
      kicker="Kinflare"
      title={"Ready before\nyou need it"}
      text="Your family’s health facts, documents and emergency contacts, behind one PIN."
      footer={footer}
    >
      <RevokedNotice />
      <List>
        <Row
          icon="radio-outline"
          tone="bad"
          title="Call for help in one press"
          subtitle="Texts and emails where you are"
        />
        <Row icon="medkit-outline" title="Answer a paramedic at once" subtitle="Works with no signal" />
        <Row icon="laptop-outline" title="Lose the phone, keep the rest" subtitle="Same sign-in on the web" />
      </List>
    </AuthPage>
  );
}
