import { type Email, emailPage, footnote, paragraph } from "./layout";

/** For an address that may be a mailbox or a mobile number. */
export interface AccountMessage {
  email: Email;
  sms: string;
}

const CHECK_DEVICES =
  "If this was not you, sign in, open Lost phone and sign out any device you do not know.";

const NOTICES = {
  pinChanged: [
    "Your Kinflare PIN was changed",
    "If this was not you, sign in, choose Forgot PIN and set a new one.",
  ],
  pinReset: [
    "Your Kinflare PIN was reset",
    `Passwords and payment cards stay closed for 24 hours. If this was not you, sign in before then, choose "I didn't reset it" and enter the PIN you had.`,
  ],
  resetUndone: [
    "Your earlier Kinflare PIN is back",
    "The reset was undone and every other device was signed out. Change your email password too.",
  ],
  backupChanged: ["Your Kinflare backup address was changed", CHECK_DEVICES],
  backupRemoved: ["Your Kinflare backup address was removed", CHECK_DEVICES],
  backupUsed: ["Your backup address was used to sign in to Kinflare", CHECK_DEVICES],
  deletionRequested: [
    "Your Kinflare account will be deleted in 7 days",
    "Every profile, document and password will then be erased for good. To keep them, sign in and cancel the deletion.",
  ],
  deletionCancelled: [
    "Your Kinflare account will be kept",
    "The deletion was cancelled. Nothing was erased.",
  ],
  noAccount: [
    "This address has no Kinflare account",
    "Someone asked to sign in with it. If that was you, try the address you signed up with, or choose Create account. If not, there is nothing you need to do.",
  ],
} as const;

export type NoticeTopic = keyof typeof NOTICES;

export function noticeMessage(topic: NoticeTopic): AccountMessage {
  const [title, advice] = NOTICES[topic];
  return {
    email: {
      subject: title,
      text: `${title}.\n\n${advice}`,
      html: emailPage({ title }, [paragraph(advice)]),
    },
    sms: `${title}. ${advice}`,
  };
}

export function codeMessage(code: string, use: "sign-in" | "backup address"): AccountMessage {
  const title = `Your Kinflare ${use} code`;
  const terms = "It works once, for 10 minutes. Kinflare staff will never ask for it.";
  return {
    email: {
      // Not in the subject, which a locked phone shows to whoever holds it.
      subject: title,
      text: `${title} is ${code}\n\n${terms}`,
      html: emailPage({ title }, [
        paragraph(code, "font-size:36px;font-weight:700;letter-spacing:4px"),
        footnote(`${terms} If you did not ask for a code, ignore this email.`),
      ]),
    },
    sms: `${title} is ${code}. ${terms}`,
  };
}
