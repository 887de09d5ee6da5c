const FRAME_ID = "printout";

/** Also called at each lock, for a dialog that was left open or never said that it closed. */
export function discardPrintout(): void {
  document.getElementById(FRAME_ID)?.remove();
}

export function print(html: string): Promise<void> {
  discardPrintout();
  const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, inert: true, srcdoc: html });
  frame.sandbox.add("allow-same-origin", "allow-modals");
  // Some browsers print a blank page from a frame that is not displayed.
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  return new Promise((resolve) => {
    frame.addEventListener("load", () => {
      frame.contentWindow?.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}
