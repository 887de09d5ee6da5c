import { randomBytes, randomUUID } from "node:crypto";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";
import contentDisposition from "content-disposition";
import { strFromU8, unzipSync } from "fflate";
import sharp from "sharp";
import { describe, expect, onTestFinished, test } from "vitest";
import { DAY_MS } from "@domain/clock";
import { uploadForm } from "../../dev/server/apiClient";
import { findAccount } from "../src/queries/accounts";
import { buildExport } from "../src/services/export";
import { openVault } from "../src/services/recordKinds";
import {
  addDocument,
  addMember,
  jpeg,
  outcome,
  pdf,
  pdfOfSize,
  picture,
  soon,
  startTestServer,
  tally,
  times,
} from "./support";

const server = await startTestServer();
const storedNames = async () => Object.keys(await server.storedFiles());
const pathOf = (key) => join(server.filesDir, key.slice(0, 2), key);

describe("an upload", () => {
  test("gets its type from its content, and comes back byte for byte", async () => {
    const api = await server.newHolder();
    for (const [content, name, mime] of [
      [await picture().png().toBuffer(), "really-a-png.jpg", "image/png"],
      [
        await picture()
          .withExif({ IFD0: { Copyright: "x".repeat(9000) } })
          .png()
          .toBuffer(),
        "long-header",
        "image/png",
      ],
      [Buffer.concat([await pdf(), randomBytes(200_000)]), "SCAN.PDF", "application/pdf"],
    ]) {
      const answer = await api.call("files.upload", { body: uploadForm(content, name) });
      expect(answer).toMatchObject({ mime, sizeBytes: content.length });
      expect((await api.download("files.get", { params: { key: answer.fileKey } })).equals(content)).toBe(
        true,
      );
    }
  });

  test("of the wrong type or over 15 MB is refused, and leaves nothing on disk", async () => {
    const api = await server.newHolder();
    const before = await storedNames();
    const wrong = [
      Buffer.alloc(0),
      Buffer.from("<svg onload='x'/>"),
      await picture().gif().toBuffer(),
      Buffer.alloc(9_000_000),
    ];
    expect(await tally(wrong.map((content) => api.upload(content, "card.jpg")))).toEqual({
      UNSUPPORTED_TYPE: 4,
    });
    expect(await tally([15_000_001, 30_000_000].map((size) => api.upload(pdfOfSize(size))))).toEqual({
      TOO_LARGE: 2,
    });
    expect(await storedNames()).toEqual(before);
    expect(await outcome(api.upload(pdfOfSize(15_000_000)))).toBe("ok");
  });

  test("that loses its connection halfway leaves nothing on disk", async () => {
    const { token } = await server.newHolder();
    const { length } = await storedNames();
    const headers = { authorization: `Bearer ${token}`, "content-type": "multipart/form-data; boundary=x" };
    const upload = request(`${server.url}/v1/files`, { method: "POST", headers }).on("error", () => {});
    upload.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    upload.write(pdfOfSize(500_000));
    const strays = async () => (await server.sql("SELECT FROM stray_files")).length;
    await soon(strays).toBe(1);
    upload.destroy();
    await soon(strays).toBe(0);
    expect(await storedNames()).toHaveLength(length);
  });

  test("stops at the account's 1 GiB, also when several race for the last of it", async () => {
    const api = await server.newHolder();
    await server.sql(
      `INSERT INTO files (key, account_id, mime, size_bytes, created_at)
       SELECT gen_random_uuid(), $1, 'image/png', 8 * 1024 * 1024 - 10, $2 FROM generate_series(1, 128)`,
      [(await api.call("session.get")).accountId, new Date(server.clock.now())],
    );
    expect(await tally(times(3, () => api.upload(pdfOfSize(1000))))).toEqual({ ok: 1, LIMIT_REACHED: 2 });
  });
});

describe("a record's files", () => {
  test("are two pictures or one PDF, and a photo is a picture", async () => {
    const api = await server.newHolder();
    const member = await addMember(api);
    const [image, leaflet] = [await jpeg(), await pdf()];
    for (const files of [
      [image, image, image],
      [image, leaflet],
      [leaflet, leaflet],
    ]) {
      await expect(addDocument(api, member.id, {}, files)).rejects.toHaveProperty("fields.fileKeys");
    }
    await expect(
      api.save("members", { ...member, photoKey: await api.upload(leaflet) }),
    ).rejects.toHaveProperty("fields.photoKey");
    expect(await addDocument(api, member.id, {}, [image, image])).toMatchObject({
      mime: "image/jpeg",
      sizeBytes: 2 * image.length,
    });
  });

  test("cannot be unknown, another account's or another record's", async () => {
    const [api, other] = [await server.newHolder(), await server.newHolder()];
    const member = await addMember(api);
    const keys = [
      randomUUID(),
      await other.upload(await jpeg()),
      ...(await addDocument(api, member.id)).fileKeys,
    ];
    const attempts = keys.flatMap((key) => [
      addDocument(api, member.id, { fileKeys: [key] }, []),
      api.save("members", { ...member, photoKey: key }),
    ]);
    expect(await tally(attempts)).toEqual({ FILE_MISSING: 6 });
  });

  test("go at once when replaced, previews too, and an upload that nothing names goes after 7 days", async () => {
    const api = await server.newHolder();
    const document = await addDocument(api, (await addMember(api)).id);
    const [old] = document.fileKeys;
    const [kept, unused] = [await api.upload(await jpeg()), await api.upload(await jpeg())];
    await api.download("files.preview", { params: { key: old } });
    await api.save("documents", { ...document, fileKeys: [kept] });
    expect(String(await storedNames())).not.toContain(old);

    await server.pass(7 * DAY_MS - 1);
    expect(await storedNames()).toContain(unused);
    await server.pass(1);
    expect(await storedNames()).not.toContain(unused);
    expect(await storedNames()).toContain(kept);
  });

  test("are removed from disk even while another deleted file cannot be", async () => {
    const api = await server.newHolder();
    const { id: memberId } = await addMember(api);
    const [undeletable, deletable] = [await addDocument(api, memberId), await addDocument(api, memberId)];
    // Removing a directory as a file fails for any user, including root.
    const undeletablePath = pathOf(undeletable.fileKeys[0]);
    await rm(undeletablePath);
    await mkdir(undeletablePath);
    onTestFinished(() => rm(undeletablePath, { recursive: true }));

    await api.call("documents.delete", { params: undeletable });
    await api.call("documents.delete", { params: deletable });

    expect(await storedNames()).not.toContain(deletable.fileKeys[0]);
  });

  test("have small upright previews, but for PDFs and payment cards", async () => {
    const api = await server.newHolder();
    const preview = (key) => api.download("files.preview", { params: { key } });
    const sideways = await api.upload(
      await picture(2000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );
    for (const bytes of [
      ...(await Promise.all(times(4, () => preview(sideways)))),
      await preview(sideways),
    ]) {
      const { width, height, exif } = await sharp(bytes).metadata();
      expect({ width, height, exif }).toEqual({ width: 320, height: 640 });
    }
    const card = await addDocument(api, (await addMember(api)).id, { category: "payment_card" });
    expect(await tally([card.fileKeys[0], await api.upload(await pdf())].map(preview))).toEqual({
      NOT_FOUND: 2,
    });
    expect(await outcome(preview(await api.upload((await jpeg()).subarray(0, 40))))).toBe("UNSUPPORTED_TYPE");
  });

  test("are never passed off as whole when they are damaged or lost on disk", async () => {
    const api = await server.newHolder();
    const [key] = (await addDocument(api, (await addMember(api)).id, {}, [pdfOfSize(200_000)])).fileKeys;
    const sealed = (await server.storedFiles())[key];
    const download = () => api.download("files.get", { params: { key } });

    await writeFile(pathOf(key), sealed.subarray(0, 150_000));
    await expect(download()).rejects.toThrow();
    await expect(api.download("export.get")).rejects.toThrow();
    await writeFile(pathOf(key), sealed.subarray(1));
    expect(await outcome(download())).toBe("UNAVAILABLE");
    await rm(pathOf(key));
    expect(await outcome(download())).toBe("UNAVAILABLE");
  });
});

describe("the export", () => {
  async function exportOf(api, includeSecrets?) {
    const response = await api.fetch("export.get", { query: { includeSecrets } });
    const bytes = Buffer.from(await response.arrayBuffer());
    expect(Number(response.headers.get("content-length"))).toBe(bytes.length);
    const { "index.html": page, "family.json": json, ...files } = unzipSync(bytes);
    return { page: strFromU8(page), json: strFromU8(json), files };
  }

  test("holds every file by member and category, and secrets only when asked", async () => {
    const api = await server.newHolder();
    const [front, back] = [await jpeg(), await picture().png().toBuffer()];
    const { id } = await api.save("members", {
      kind: "person",
      name: "Mia",
      photoKey: await api.upload(front),
    });
    await api.save("healthItems", { memberId: id, type: "allergy", text: "Peanuts" });
    await addDocument(api, id, { number: "SECRET-1" }, [front, back]);
    await addDocument(api, id, {
      title: "Visa",
      category: "payment_card",
      number: "SECRET-2",
      notes: "SECRET-3",
    });
    await api.save("passwords", { service: "Bank", secret: "SECRET-4" });

    const plain = await exportOf(api);
    expect(Object.keys(plain.files)).toEqual([
      "Mia/Photo.jpg",
      "Mia/ID/Mia - Passport - front.jpg",
      "Mia/ID/Mia - Passport - back.png",
    ]);
    expect(back.equals(plain.files["Mia/ID/Mia - Passport - back.png"])).toBe(true);
    expect(plain.page).toContain("Peanuts");
    expect(plain.page + plain.json).not.toMatch(/SECRET|Visa|Bank|https?:/);

    const full = await exportOf(api, "true");
    expect(Object.keys(full.files)).toContain("Mia/Payment card/Mia - Visa - front.jpg");
    for (const text of [full.page, full.json]) expect(text.match(/SECRET-\d/g)).toHaveLength(4);
  });

  test("reads files from disk no faster than its consumer takes them", async () => {
    const api = await server.newHolder();
    const { id: memberId } = await addMember(api);
    await Promise.all(times(3, () => addDocument(api, memberId, {}, [pdfOfSize(4_000_000)])));
    const { context } = server.server;
    let bufferedBytes = 0;
    async function* readAndCount(name) {
      for await (const chunk of context.store.read(name)) {
        bufferedBytes += chunk.length;
        yield chunk;
      }
    }
    const vault = openVault(context, await findAccount(context.pool, "email", api.email));

    const { content } = await buildExport({ ...context, store: { read: readAndCount } }, vault, false);
    let peakBufferedBytes = 0;
    for await (const chunk of content) {
      // A round trip for each chunk makes the consumer slower than the disk.
      await api.call("health");
      peakBufferedBytes = Math.max(peakBufferedBytes, bufferedBytes);
      bufferedBytes -= chunk.length;
    }

    expect(peakBufferedBytes).toBeGreaterThan(0);
    expect(peakBufferedBytes).toBeLessThan(2_000_000);
  });

  test("awkward names stay text, and become distinct, safe names that match in the ZIP, its page and a download", async () => {
    const api = await server.newHolder();
    const titles = [
      '<script>alert("x")</script>',
      "../../etc/passwd",
      "护照 😀",
      "Zoë's 100% #1; a=b",
      "Card",
      "card",
      "CON",
      "护".repeat(120),
    ];
    for (const name of ["../<script>李😀", "../<script>李😀"]) {
      const { id } = await addMember(api, name);
      for (const title of titles) await addDocument(api, id, { title, notes: title });
    }
    const { page, json, files } = await exportOf(api);
    const paths = Object.keys(files);

    expect(new Set(paths.map((path) => path.toLowerCase())).size).toBe(2 * titles.length);
    for (const step of paths.flatMap((path) => path.split("/"))) {
      expect(step).not.toMatch(/^\.|[<>:"\\|?*]|[. ]$/);
      expect(Buffer.byteLength(step)).toBeLessThanOrEqual(255);
    }
    expect(page).not.toContain("<script");
    const links = [...page.matchAll(/href="([^"]+)"/g)].map(([, link]) =>
      decodeURIComponent(link.replaceAll("&#39;", "'")),
    );
    expect(links).toEqual(paths);
    for (const document of JSON.parse(json).documents) {
      const response = await api.fetch("files.get", { params: { key: document.fileKeys[0] } });
      const { filename } = contentDisposition.parse(response.headers.get("content-disposition")).parameters;
      expect(filename).toBe(document.files[0].split("/")[2]);
    }
  });
});
