import type { ReactNode } from "react";
import { createRoot } from "react-dom/client";
import { behindSystemScreen } from "./lifecycle";
import "./systemScreen.css";

/**
 * Shows one of the phone's own screens over the app. Any button in it closes it, and the
 * button's `value` is the answer: empty for a button without one, and for Escape.
 */
export function showSystemScreen(title: string, content: ReactNode): Promise<string> {
  const dialog = document.createElement("dialog");
  dialog.className = "system-screen";
  dialog.ariaLabel = title;
  // The app listens for keys on the window, and on a phone it would hear none of these.
  dialog.addEventListener("keydown", (event) => event.stopPropagation());

  return behindSystemScreen(async () => {
    const root = createRoot(dialog);
    const closed = new Promise((resolve) => dialog.addEventListener("close", resolve));
    root.render(
      <form method="dialog" ref={(form) => void (form && dialog.showModal())}>
        <h2>{title}</h2>
        {content}
      </form>,
    );
    document.body.append(dialog);
    await closed;
    root.unmount();
    dialog.remove();
    return dialog.returnValue;
  });
}
