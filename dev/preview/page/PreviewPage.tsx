import { type ReactNode, useEffect, useRef, useState } from "react";
import { INBOX_PATH, PERMISSION_NAMES, WEB_ACCOUNT_PATH } from "../contract";
import { onSwitches, readSwitches, setSwitches } from "../switches";
import { Choice, Panel, Row, Toggle } from "./controls";
import { MembershipPanel } from "./MembershipPanel";

const PERMISSION_LABELS = { location: "Location", camera: "Camera", contacts: "Contacts" };
const PERMISSIONS = { granted: "Allowed", undetermined: "Ask", denied: "Refused" };
const FIXES = { good: "Good", old: "4 days old", silent: "No answer" };
/** Under the lock timeout, over it, and past a PIN lockout. */
const MINUTES_AWAY = [1, 3, 20];

export function PreviewPage(): ReactNode {
  const phone = useRef<HTMLIFrameElement>(null);
  const [launches, setLaunches] = useState(0);
  const [loaded, setLoaded] = useState(false);
  const [switches, showSwitches] = useState(readSwitches);
  useEffect(() => onSwitches((now) => showSwitches(now)), []);

  // An inert iframe loses keyboard focus, and does not regain it.
  useEffect(() => {
    if (!switches.background) phone.current?.focus();
  }, [switches.background, launches]);

  const comeBack = (minutes: number) =>
    setSwitches({ background: false, minutesAhead: switches.minutesAhead + minutes });

  function restart(): void {
    setSwitches({ background: false });
    setLaunches(launches + 1);
  }

  return (
    <main>
      <div className="phone">
        <iframe
          key={launches}
          ref={phone}
          title="Kinflare on a phone"
          src="/"
          inert={switches.background}
          onLoad={() => setLoaded(true)}
        />
        {!loaded && <p className="away">Starting Kinflare…</p>}
        {loaded && switches.background && <p className="away">In the background</p>}
      </div>

      <div className="switches">
        <header>
          <p className="kicker">Kinflare</p>
          <h1>Phone preview</h1>
          <p>
            Sign-in codes and alerts arrive in the{" "}
            <a href={INBOX_PATH} target="_blank" rel="noreferrer">
              inbox
            </a>
            . Lost the phone? Open the{" "}
            <a href={WEB_ACCOUNT_PATH} target="_blank" rel="noreferrer">
              web account
            </a>
            .
          </p>
        </header>

        <Panel title="The phone">
          <Toggle
            label="Airplane mode"
            on={switches.airplane}
            onChange={(airplane) => setSwitches({ airplane })}
          />
          <Choice
            label="Location fix"
            options={FIXES}
            value={switches.fix}
            onChange={(fix) => setSwitches({ fix })}
          />
          {switches.background ? (
            <Row label="Come back">
              <button onClick={() => comeBack(0)}>Now</button>
              {MINUTES_AWAY.map((minutes) => (
                <button key={minutes} onClick={() => comeBack(minutes)}>
                  In {minutes} min
                </button>
              ))}
            </Row>
          ) : (
            <Row label="The app">
              <button onClick={() => setSwitches({ background: true })}>Send to background</button>
              <button onClick={restart}>Restart</button>
            </Row>
          )}
          {switches.minutesAhead !== 0 && (
            <Row label={`Its clock is ${switches.minutesAhead} min ahead`}>
              <button onClick={() => setSwitches({ minutesAhead: 0 })}>Set it right</button>
            </Row>
          )}
        </Panel>

        <Panel title="Permissions">
          {PERMISSION_NAMES.map((name) => (
            <Choice
              key={name}
              label={PERMISSION_LABELS[name]}
              options={PERMISSIONS}
              value={switches[name]}
              onChange={(permission) => setSwitches({ [name]: permission })}
            />
          ))}
        </Panel>

        <MembershipPanel phone={phone} />
      </div>
    </main>
  );
}
