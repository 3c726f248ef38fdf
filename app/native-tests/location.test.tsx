import { waitFor } from "@testing-library/react-native";
import { askForLocation, locationPermission, watchFixes } from "device/location";
import { onTrackedFix, startTracking, stopTracking } from "device/tracking";
import { gps, moveTo, resetGps, runTasks } from "./phone/location";
import { onAndroid, onIos } from "./platforms";
import { setAppState } from "./phone/system";

const GATE = { lat: 12.97, lng: 77.59 };
const NOTICE = { title: "On duty", body: "Sharing location", color: "#087A25" };
const NOW = Date.parse("2027-01-06T06:00:00Z");
const HOUR = 3_600_000;

let fixes;
let now;
const collect = async (fix) => void fixes.push(fix);
const ages = () => fixes.map((fix) => now - Date.parse(fix.at));
const watching = (count) => waitFor(() => expect(gps.watches.size).toBe(count));

beforeEach(() => {
  resetGps();
  fixes = [];
  now = NOW;
  jest.spyOn(Date, "now").mockImplementation(() => now);
});

describe("the permission", () => {
  test("is undetermined, and prompts nobody, until it is asked for", async () => {
    expect(await locationPermission()).toBe("undetermined");
    expect(gps.permission.prompts).toBe(0);
    expect(await askForLocation()).toBe("granted");
  });

  test("tells a refusal, approximate location and the switch apart", async () => {
    gps.permission.answer = "denied";
    expect(await askForLocation()).toBe("denied");
    gps.permission.status = "granted";
    gps.precise = false;
    expect(await locationPermission()).toBe("approximate");
    gps.switchedOn = false;
    expect(await locationPermission()).toBe("switched_off");
  });
});

describe("a watch", () => {
  let stop;
  beforeEach(async () => {
    await askForLocation();
    stop = watchFixes(collect);
    await watching(1);
  });
  afterEach(() => stop());

  test("asks for fixes while standing still, and ends when stopped", async () => {
    expect([...gps.watches.values()]).toMatchObject([{ distanceInterval: 0 }]);
    await moveTo(GATE);
    stop();
    await moveTo(GATE);
    expect(fixes).toEqual([{ ...GATE, accuracyM: 8, at: "2027-01-06T06:00:00.000Z" }]);
    await watching(0);
  });

  test("passes on a mocked position as mocked, and an unknown accuracy as poor", async () => {
    await moveTo({ ...GATE, mocked: true, accuracy: null });
    await moveTo({ ...GATE, accuracy: -1 });
    expect(fixes).toMatchObject([{ mocked: true, accuracyM: 9999 }, { accuracyM: 9999 }]);
  });

  test("starts again when the app returns with the permission back", async () => {
    gps.watches.clear();
    setAppState("background");
    setAppState("active");
    await watching(1);
    await moveTo(GATE);
    expect(fixes).toHaveLength(1);
  });

  onAndroid("dates a satellite's position by the phone's own clock", async () => {
    await moveTo({ ...GATE, timestamp: NOW - HOUR });
    expect(ages()).toEqual([0]);
  });

  onIos("does not pass off a cached position as fresh", async () => {
    await moveTo({ ...GATE, timestamp: NOW - HOUR });
    expect(ages()).toEqual([HOUR]);
  });
});

describe("tracking", () => {
  beforeAll(() => onTrackedFix(collect));
  beforeEach(async () => {
    await askForLocation();
    await startTracking(NOTICE);
  });

  test("runs once however often it is started, with a notice, and never pauses", async () => {
    await startTracking(NOTICE);
    expect([...gps.tasks.values()]).toMatchObject([
      {
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: "On duty", notificationBody: "Sharing location" },
      },
    ]);
  });

  test("goes on while another app is in front, and stopping twice is harmless", async () => {
    setAppState("background");
    await moveTo(GATE);
    await stopTracking();
    await stopTracking();
    await moveTo(GATE);
    setAppState("active");
    expect(fixes).toMatchObject([GATE]);
  });

  test("makes no fix of a failure", async () => {
    await runTasks({ data: null, error: { message: "Location unknown" } });
    expect(fixes).toEqual([]);
  });

  test("keeps the age of a position that is handed over late", async () => {
    await moveTo(GATE);
    now += 300_000;
    await moveTo({ ...GATE, timestamp: NOW + 10_000 });
    expect(ages().at(-1)).toBe(290_000);
  });

  onAndroid("follows a clock that is an hour fast or slow", async () => {
    for (const errorMs of [HOUR, -HOUR]) {
      for (let step = 0; step < 4; step += 1) {
        now += 10_000;
        await moveTo({ ...GATE, timestamp: now - errorMs });
      }
      expect(ages().at(-1)).toBe(0);
    }
  });
});
