import type { ReactNode } from "react";
import { useApp } from "@/state/contexts";
import type { MemberValues } from "@/state/forms/memberForm";
import type { DraftForm } from "@/state/forms/useForm";
import { space } from "@/theme/tokens";
import { Button, IconButton } from "@/ui/Button";
import { Inline, useTight } from "@/ui/layout";
import { useAttach } from "../locker/useAttach";
import { MemberAvatar } from "./MemberAvatar";

export function PhotoPicker({ form }: { form: DraftForm<MemberValues> }): ReactNode {
  const { phone } = useApp().device;
  const { from, problem } = useAttach((pick) => form.attach("photoKey", pick));
  const { photoKey } = form.values;
  return (
    <>
      <Inline gap={space.lg}>
        <MemberAvatar
          member={form.values}
          size={useTight() ? 72 : 96}
          newPhoto={form.files[photoKey ?? ""]}
        />
        <Inline style={{ flex: 1 }}>
          {phone && (
            <Button
              look="quiet"
              size="compact"
              icon="camera-outline"
              label="Take photo"
              {...from("takePicture")}
            />
          )}
          <Button
            look="quiet"
            size="compact"
            icon="image-outline"
            label="Choose photo"
            {...from("pickPicture")}
          />
          {photoKey && (
            <IconButton
              icon="trash-outline"
              label="Remove photo"
              onPress={() => form.set({ photoKey: null })}
            />
          )}
        </Inline>
      </Inline>
      {problem}
    </>
  );
}
