import { showSystemScreen } from "./systemScreen";

export async function composeText(numbers: string[], text: string): Promise<boolean> {
  await showSystemScreen(
    "Messages",
    <>
      <p>To: {numbers.join(", ") || "nobody yet"}</p>
      <p className="bubble">{text}</p>
      <small>A phone would send this through its own carrier. The preview sends nothing.</small>
      <button>Back to Kinflare</button>
    </>,
  );
  return true;
}

/** Like a phone's dialler, it answers as it opens. */
export async function dial(number: string): Promise<boolean> {
  void showSystemScreen(
    "Dialler",
    <>
      <p className="number">{number}</p>
      <button>Back to Kinflare</button>
    </>,
  );
  return true;
}
