import { getDocumentAsync } from "expo-document-picker";
import * as picker from "expo-image-picker";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { createMedia } from "@/platform/media/media";
import { createOutput } from "@/platform/output";
import { createPlainCopies } from "@/platform/plainCopies";
import { createScratch } from "@/platform/scratch";
import { disk, File } from "./modules/fileSystem";
import { sharp, unreleased } from "./modules/imageManipulator";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-file-system", () => jest.requireActual("./modules/fileSystem"));
jest.mock("expo-image-manipulator", () => jest.requireActual("./modules/imageManipulator"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PDF = { bytes: new Uint8Array(Buffer.from("%PDF-1.7 policy")), mime: "application/pdf" };
const nativeFailure = (code) => Object.assign(new Error(code), { code });
const canvas = (width, height, background = "red") =>
  sharp({ create: { width, height, channels: 4, background } });
const describePicture = ({ bytes }) => sharp(Buffer.from(bytes)).metadata();
const leftOnDisk = () => [...disk.files.keys()];

/** A picker's answer: a copy in its own cache folder, with neither size nor type. */
const picked = (bytes, name = "DocumentPicker/picked.jpg") => ({
  canceled: false,
  assets: [{ uri: disk.put(`file:///cache/${name}`, bytes) }],
});

function launch() {
  const scratch = createScratch();
  return { media: createMedia(scratch), copies: createPlainCopies(scratch), output: createOutput(scratch) };
}

function pickFile(bytes) {
  getDocumentAsync.mockResolvedValue(picked(bytes));
  return launch().media.pickFile();
}

beforeEach(() => {
  jest.resetAllMocks();
  disk.reset();
  picker.getPendingResultAsync.mockResolvedValue(null);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  shareAsync.mockResolvedValue(undefined);
});

describe("picking", () => {
  afterEach(() => {
    expect(leftOnDisk()).toEqual([]);
    expect(unreleased.size).toBe(0);
  });

  test("a large sideways photo comes back upright, 2000 px wide and without its tags", async () => {
    const photo = canvas(600, 2400)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N" } });
    const stored = await describePicture(await pickFile(await photo.jpeg().toBuffer()));
    expect(stored).toMatchObject({ format: "jpeg", width: 2000, height: 500 });
    expect(stored.exif).toBeUndefined();
  });

  test("a small PNG named .jpg becomes a JPEG, and is not enlarged", async () => {
    const file = await pickFile(await canvas(640, 480).png().toBuffer());
    expect(file.mime).toBe("image/jpeg");
    expect(await describePicture(file)).toMatchObject({ format: "jpeg", width: 640, height: 480 });
  });

  test.each([
    ["#00000000", 255],
    ["#00000080", 127],
  ])("a PNG of %s is laid on white", async (colour, grey) => {
    const { bytes } = await pickFile(await canvas(300, 200, colour).png().toBuffer());
    const { channels } = await sharp(Buffer.from(bytes)).stats();
    for (const { mean } of channels) expect(Math.abs(mean - grey)).toBeLessThan(2);
  });

  test("a PDF comes back unchanged, whatever its name", async () => {
    expect(await pickFile(PDF.bytes)).toEqual(PDF);
  });

  test("15 MB is accepted, and one byte more is not", async () => {
    expect((await pickFile(Buffer.alloc(15_000_000, "%PDF"))).bytes.length).toBe(15_000_000);
    await expect(pickFile(Buffer.alloc(15_000_001, "%PDF"))).rejects.toMatchObject({ code: "TOO_LARGE" });
  });

  test("a camera's picture of over 15 MB is shrunk, not refused", async () => {
    const shot = Buffer.concat([await canvas(2400, 600).jpeg().toBuffer(), Buffer.alloc(15_000_000)]);
    picker.launchCameraAsync.mockResolvedValue(picked(shot, "ImagePicker/shot.jpg"));
    expect(await describePicture(await launch().media.takePicture())).toMatchObject({ width: 2000 });
  });

  test.each([
    ["", "Choose a JPEG, PNG or PDF"],
    ["<svg onload=alert(1)>", "Choose a JPEG, PNG or PDF"],
    ["\xff\xd8\xff cut short", "may be damaged"],
    ["\0\0\0\x18ftypheic", "HEIC"],
  ])("a file that starts %j is refused with the reason", async (content, reason) => {
    await expect(pickFile(Buffer.from(content, "latin1"))).rejects.toThrow(reason);
  });

  test("a PDF is no profile photo", async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(picked(PDF.bytes, "ImagePicker/photo.jpg"));
    await expect(launch().media.pickPicture()).rejects.toThrow("Choose a JPEG or PNG picture");
  });

  test("the camera asks first, and tells refusal, cancelling and failure apart", async () => {
    const { media } = launch();
    picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await media.takePicture()).toBe("refused");
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();

    picker.launchCameraAsync.mockRejectedValueOnce(nativeFailure("ERR_USER_REJECTED_PERMISSIONS"));
    expect(await media.takePicture()).toBe("refused");
    picker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await media.takePicture()).toBe("cancelled");
    picker.launchCameraAsync.mockRejectedValueOnce(nativeFailure("ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT"));
    await expect(media.takePicture()).rejects.toThrow("choose a file");
  });

  test("a lock just as the camera returns keeps the picture, and sweeps afterwards", async () => {
    const { media, copies } = launch();
    const shot = await canvas(400, 300).jpeg().toBuffer();
    disk.put("file:///cache/ImagePicker/from-last-time.jpg", shot);
    picker.launchCameraAsync.mockImplementation(async () => {
      const result = picked(shot, "ImagePicker/shot.jpg");
      copies.releaseAll();
      return result;
    });
    expect(await describePicture(await media.takePicture())).toMatchObject({ width: 400 });
  });

  test("the picture that Android interrupted survives the sweep at launch, and is given once", async () => {
    const shot = await canvas(400, 300).jpeg().toBuffer();
    picker.getPendingResultAsync.mockResolvedValueOnce(picked(shot, "ImagePicker/shot.jpg"));
    const { media, copies } = launch();
    copies.releaseAll();
    expect(await describePicture(await media.recoverPicture())).toMatchObject({ width: 400 });
    expect(await media.recoverPicture()).toBeNull();
  });
});

describe("plain copies", () => {
  test("each is a file for views and FormData, until its own release", async () => {
    const { copies } = launch();
    const [first, second] = [await copies.create(PDF), await copies.create(PDF)];
    expect(first.formPart).toEqual({ uri: first.uri, name: "file.pdf", type: "application/pdf" });
    expect(disk.files.get(first.uri)).toEqual(PDF.bytes);
    first.release();
    first.release();
    expect(leftOnDisk()).toEqual([second.uri]);
  });

  test("a lock removes them, and whatever the modules and an earlier launch left", async () => {
    await launch().copies.create(PDF);
    await launch().output.saveFile("Policy.pdf", PDF);
    disk.put("file:///app/tmp/app.kinflare-Inbox/Policy.pdf", PDF.bytes);
    for (const folder of [
      "ImagePicker",
      "DocumentPicker",
      "ImageManipulator",
      "Print",
      "Contacts",
      "fonts",
    ]) {
      disk.put(`file:///cache/${folder}/left`, PDF.bytes);
    }
    const { media, copies } = launch();
    await media.recoverPicture();
    copies.releaseAll();
    expect(leftOnDisk()).toEqual(["file:///cache/fonts/left"]);
  });
});

describe("handing files over", () => {
  const request = () => ({
    url: "https://kinflare.example/v1/export",
    headers: { Authorization: "Bearer token" },
    fileName: "Kinflare.zip",
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });

  test("a shared file of any name stays in its folder, and is still there when the sheet closes", async () => {
    await launch().output.saveFile("../../[old] Mia.pdf", PDF);
    expect(leftOnDisk()).toEqual([
      expect.stringMatching(/^file:\/\/\/cache\/handover\/[^/]+\/[^/]+Mia.pdf$/),
    ]);
    expect(shareAsync).toHaveBeenCalledWith(leftOnDisk()[0], { mimeType: "application/pdf" });
  });

  test("an export goes to disk with progress, then to the share sheet, unless a lock removed it", async () => {
    const asked = request();
    File.downloadFileAsync.mockImplementation(async (_url, file, { onProgress }) => {
      file.write(PDF.bytes);
      onProgress({ bytesWritten: 15, totalBytes: -1 });
    });
    const { output, copies } = launch();
    const handOver = await output.download(asked);
    expect(File.downloadFileAsync.mock.lastCall[2]).toMatchObject({
      headers: asked.headers,
      signal: asked.signal,
    });
    expect(asked.onProgress).toHaveBeenCalledWith(15);

    await handOver();
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Kinflare.zip$/), {
      mimeType: "application/zip",
    });
    copies.releaseAll();
    await expect(handOver()).rejects.toThrow("Start it again");
  });

  test.each([
    ["response has status 423", "LOCKED"],
    ["response has status: 423", "LOCKED"],
    ["response has status: 401", "UNAVAILABLE"],
    ["unexpected end of stream", "UNAVAILABLE"],
  ])("an export that ends with %j is %s, and leaves no part behind", async (message, code) => {
    File.downloadFileAsync.mockImplementation(async (_url, file) => {
      file.write(PDF.bytes);
      throw new Error(message);
    });
    await expect(launch().output.download(request())).rejects.toMatchObject({ code });
    expect(leftOnDisk()).toEqual([]);
  });

  test("closing the print dialog is no failure", async () => {
    const { output } = launch();
    printAsync.mockRejectedValueOnce(nativeFailure("ERR_PRINT_INCOMPLETE"));
    await output.print("<h1>Mia</h1>");
    expect(printAsync).toHaveBeenCalledWith({ html: "<h1>Mia</h1>" });

    printAsync.mockRejectedValueOnce(nativeFailure("ERR_PRINTING_JOB_FAILED"));
    await expect(output.print("<h1>Mia</h1>")).rejects.toThrow("Printing did not start");
  });
});
