import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdir, mkdtemp, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { assertProductOnly } from "./bundleSources";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Each entry is an Expo project of its own, so the bundler has nothing to swap. */
const PROJECTS = { production: ROOT, dev: join(ROOT, "dev") };
const PDFJS_SUPPORT_FILES = ["legacy/build/pdf.worker.min.mjs", "cmaps", "iccs", "standard_fonts", "wasm"];

type Entry = keyof typeof PROJECTS;
/** Settings of `app.config.ts`, laid over the environment's. */
type Settings = Record<string, string>;

export interface ExpoRun {
  process: ChildProcess;
  /** What it printed. Rejects, with its complaints, when it fails. */
  output: Promise<string>;
}

const packages = createRequire(import.meta.url);

/** Expo serves one public folder, inside the project. This one is public/ with pdf.js's own files. */
async function stagePublicFolder(folder: string): Promise<void> {
  const pdfjsManifest = packages.resolve("pdfjs-dist/package.json");
  const { version } = packages(pdfjsManifest) as { version: string };
  await cp(join(ROOT, "public"), folder, { recursive: true });
  for (const name of PDFJS_SUPPORT_FILES) {
    await cp(join(dirname(pdfjsManifest), name), join(folder, "pdfjs", version, name), { recursive: true });
  }
}

async function newWorkFolder(entry: Entry): Promise<string> {
  const parent = join(PROJECTS[entry], ".expo");
  await mkdir(parent, { recursive: true });
  return mkdtemp(join(parent, "work-"));
}

const removeFolder = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });

export async function startExpo(entry: Entry, args: string[], settings: Settings = {}): Promise<ExpoRun> {
  const publicFolder = await newWorkFolder(entry);
  await stagePublicFolder(publicFolder);
  const expo = spawn(process.execPath, [packages.resolve("expo/bin/cli"), ...args], {
    cwd: PROJECTS[entry],
    stdio: ["ignore", "pipe", "pipe"],
    env: {
      ...process.env,
      ...settings,
      // A test runner's own NODE_ENV would reach Babel.
      NODE_ENV: args[0] === "start" ? "development" : "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_FOLDER: publicFolder,
    },
  });

  let printed = "";
  let complaints = "";
  expo.stdout.setEncoding("utf8").on("data", (text: string) => (printed += text));
  expo.stderr.setEncoding("utf8").on("data", (text: string) => (complaints += text));
  const output = once(expo, "close").then(async ([exitCode]) => {
    await removeFolder(publicFolder);
    if (exitCode !== 0) throw new Error(`expo ${args.join(" ")} failed\n${printed}${complaints}`);
    return printed;
  });
  return { process: expo, output };
}

async function exportTo(folder: string, entry: Entry, args: string[], settings?: Settings): Promise<void> {
  // Expo exports only to a folder inside its project.
  const exported = await newWorkFolder(entry);
  try {
    const expo = await startExpo(entry, ["export", "--output-dir", exported, ...args], settings);
    await expo.output;
    if (entry === "production") await assertProductOnly(exported);
    await removeFolder(resolve(folder));
    await cp(exported, folder, { recursive: true });
  } finally {
    await removeFolder(exported);
  }
}

/** The production web app, with a source map beside each bundle. */
export function exportWeb(folder: string, settings?: Settings): Promise<void> {
  return exportTo(folder, "production", ["--platform", "web", "--source-maps"], settings);
}

/** The production bundles for iOS and Android, as Hermes bytecode where its compiler runs. */
export function exportPhones(folder: string, settings?: Settings): Promise<void> {
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  const platforms = ["--platform", "ios", "--platform", "android"];
  return exportTo(folder, "production", [...platforms, "--source-maps", ...bytecode], settings);
}

/** The dev entry, minified like a release, for `serveDevApp`. */
export function exportDevWeb(folder: string, settings?: Settings): Promise<void> {
  return exportTo(folder, "dev", ["--platform", "web"], settings);
}
