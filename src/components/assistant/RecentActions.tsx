import type { ReactNode } from "react";
import { usePaged } from "@/state/usePaged";
import { colors } from "@/theme/tokens";
import { List } from "@/ui/Card";
import { SectionLabel } from "@/ui/SectionLabel";
import { Text } from "@/ui/Text";
import { Loaded } from "../shell/Loaded";
import { ShowMore } from "../shell/ShowMore";
import { ActionRow } from "./ActionRow";
import type { AssistantActions } from "./useAssistantActions";

export function RecentActions({ actions }: { actions: AssistantActions }): ReactNode {
  const { shown, showMore } = usePaged(actions.value?.items ?? []);
  return (
    <>
      <SectionLabel>Recent actions</SectionLabel>
      <Loaded remote={actions} offline="This list needs a connection">
        {({ items }) =>
          items.length === 0 ? (
            <Text color={colors.muted}>
              None yet. Everything that an assistant opens, views or sends is listed here.
            </Text>
          ) : (
            <List>
              {shown.map((action) => (
                <ActionRow key={action.id} {...action} />
              ))}
            </List>
          )
        }
      </Loaded>
      <ShowMore showMore={showMore} />
    </>
  );
}
