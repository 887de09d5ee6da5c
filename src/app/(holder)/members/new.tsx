import { kindsWithRoom } from "@domain/recordRules";
import { type ReactNode, useState } from "react";
import { MemberForm } from "@/components/members/MemberForm";
import { MembersOnly } from "@/components/membership/MembersOnly";
import { goBack } from "@/components/shell/navigation";
import { useFamily } from "@/state/contexts";
import { Screen } from "@/ui/Screen";
import { EmptyState } from "@/ui/status";

export default function NewMember(): ReactNode {
  const { members } = useFamily();
  // As when the page opened: saving the last member must not turn the form into this refusal.
  const [hasRoom] = useState(kindsWithRoom(members).length > 0);
  if (hasRoom)
    return (
      <MembersOnly>
        <MemberForm />
      </MembersOnly>
    );
  return (
    <Screen title="Add member" closes onBack={() => goBack()}>
      <EmptyState
        icon="people-outline"
        title="Your family is full"
        text="Kinflare holds four people and one pet. Delete a profile to make room."
      />
    </Screen>
  );
}
