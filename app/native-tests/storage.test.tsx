import { readdirSync } from "node:fs";
import { eraseDatabase, openDatabase } from "device/database";
import { eraseSecret, readSecret, writeSecret } from "device/secrets";
import { ExpoSQLite, removeDatabases } from "./phone/sqlite";
import { ExpoSecureStore, keychain } from "./phone/system";

afterAll(removeDatabases);

test("rows and photo bytes are there again after the database is closed", async () => {
  const first = await openDatabase("kept.db");
  await first.exec("CREATE TABLE photo (name TEXT, size REAL, note TEXT, jpeg BLOB)");
  const insert = "INSERT INTO photo VALUES (?, ?, ?, ?)";
  await first.run(insert, ["पहले", 1.5, null, Uint8Array.of(255, 0, 216)]);
  await first.run(insert, ["after", 2, "wet", Uint8Array.of(7)]);
  await first.close();

  const second = await openDatabase("kept.db");
  expect(await second.all("SELECT * FROM photo WHERE size > ?", [0])).toEqual([
    { name: "पहले", size: 1.5, note: null, jpeg: Uint8Array.of(255, 0, 216) },
    { name: "after", size: 2, note: "wet", jpeg: Uint8Array.of(7) },
  ]);
  await second.close();
});

test("erasing leaves no file, and can be repeated", async () => {
  const database = await openDatabase("erased.db");
  await database.exec("PRAGMA journal_mode = WAL; CREATE TABLE job (id TEXT)");
  await database.close();
  await eraseDatabase("erased.db");
  await eraseDatabase("erased.db");
  expect(readdirSync(ExpoSQLite.defaultDatabaseDirectory).join()).not.toContain("erased");
});

test("a secret can be read with the screen locked, until it is erased", async () => {
  await writeSecret("token", "sample");
  expect(await readSecret("token")).toBe("sample");
  expect(keychain.get("token").options.keychainAccessible).toBe(
    ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  );
  await eraseSecret("token");
  expect(await readSecret("token")).toBeNull();
});
