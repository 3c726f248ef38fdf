import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { company } from "../testing/fixtures";
import { importSheet, SHEET_TYPE } from "../testing/sampleCompany";
import { gridsIn } from "./grids";
import { readRow } from "./rows";
import { tableIn } from "./table";

const DATA = process.env.TEST_DATA_DIR && join(process.env.TEST_DATA_DIR, "sheets");

const HEADINGS =
  "Customer|Phone|Site|Address|Pin|Make|Model|Plate|Package|Days|Time|Pay|Start".split("|");
const ROW =
  "José D’Souza Muñoz|9000010001|Lakeside|1 Road, Town|12.91, 77.68|Tata|Nexon|KA00AB1|Interior clean|Mon, Wed|6:30 – 7:10|18.5|03/02/2027".split(
    "|",
  );

const text = (rows, separator = ",", ending = "\n") =>
  rows
    .map((row) =>
      row.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator),
    )
    .join(ending);
const CLEAN = text([HEADINGS, ROW]);

const workbook = (...sheets) =>
  writeWorkbook(sheets.map((data, n) => ({ sheet: `Sheet ${n}`, data }))).toBuffer();

function withPart(bytes, name, change) {
  const parts = unzipSync(bytes);
  return Buffer.from(zipSync({ ...parts, [name]: strToU8(change(strFromU8(parts[name]))) }));
}

/** With Time as two columns. */
const typedCells = (from, to, start) => [
  [...HEADINGS.slice(0, 10), "From", "To", "Pay", "Start"],
  [ROW[0], 9_000_010_001, ...ROW.slice(2, 10), from, to, 0.1 + 18.4, start],
];
const formatted = (value, format) => ({ value, type: Number, format });
const serials = (day) =>
  typedCells(
    formatted(6.5 / 24, "hh:mm"),
    formatted(430 / 1440, "hh:mm"),
    formatted(day, "dd/mm/yyyy"),
  );

async function read(file) {
  const { rows } = tableIn(await gridsIn(Buffer.from(await file)));
  return rows
    .map((row) => readRow(row, false))
    .map(({ place, car, problems }) => ({ place, car, problems }));
}

test.each(
  Object.entries({
    "a title, empty rows and a total": text([
      ["Cars, March"],
      [],
      HEADINGS,
      [""],
      ROW,
      HEADINGS,
      ["Total", "", "", "", "", "", "", "1", "", "", "", "18.5"],
    ]),
    "semicolons after a sep line": `sep=;\r\n${text([HEADINGS, ROW], ";", "\r\n")}`,
    "no-break spaces": CLEAN.replaceAll(" ", "\u00a0"),
    "a byte order mark": `\ufeff${CLEAN}`,
    "UTF-16 with tabs": iconv.encode(text([HEADINGS, ROW], "\t"), "utf16", { addBOM: true }),
    "Windows-1252": iconv.encode(CLEAN, "windows1252"),
    "other headings in another order": text([
      "NAME|Mobile No.|Society|address|Map link|Brand|Car model|Vehicle Number|Plan|Days|Timing|Payout (₹)|start_date|Sr"
        .split("|")
        .reverse(),
      [...ROW, "1"].reverse(),
    ]),
    "serials in a CSV": text(
      typedCells(0.2708333333, 0.2986111111, 46421).map((row) => row.map(String)),
    ),
    "a workbook's second sheet": workbook([["Read me"]], [HEADINGS, ROW]),
    "a workbook's dates and times": workbook(serials(46421)),
    "LibreOffice's 1904 dates": workbook(serials(46421 - 1462)).then((bytes) =>
      withPart(bytes, "xl/workbook.xml", (xml) =>
        xml.replace(/<workbookPr[^>]*>|(?=<sheets)/, '<workbookPr date1904="true"/>'),
      ),
    ),
  }),
)("%s gives the clean file's result", async (_, file) => {
  const [clean] = await read(CLEAN);
  expect(clean.car).toMatchObject({
    customerName: ROW[0],
    startDate: "2027-02-03",
    payoutAmountPaise: 18_50,
  });
  expect(await read(file)).toEqual([clean]);
});

test("a file that cannot be read is refused with its cause, and the server stays up", async () => {
  const { staff } = await company();
  const refusal = async (file) => {
    const { status, body } = await staff.call(
      "POST /staff/subscriptions/import",
      Buffer.from(file),
      SHEET_TYPE,
    );
    return `${status} ${body.message}`;
  };
  const sheet = await workbook([HEADINGS, ROW]);
  const cells = "xl/worksheets/sheet1.xml";
  const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  for (const [file, cause] of [
    ["", /^422 .*empty/],
    [CLEAN.replace("Plate", "Thing"), /^422 .*missing: Plate\. .*Customer, Phone.*Thing/],
    [CLEAN.replace("Pay", "Pay,Pay"), /^422 Two columns are headed “Pay”/],
    [`${CLEAN}\n"Asha,9000010002\nMeena`, /^422 .*row 3 is never closed/],
    [sheet.subarray(0, 500), /^422 .*XLSX or CSV/],
    [text([HEADINGS, ...Array(20_001).fill(["A"])]), /^422 .*20000 rows/],
    [Buffer.alloc(10 * 1024 * 1024 + 1), /^413/],
    [withPart(sheet, cells, (xml) => xml + " ".repeat(65 * 1024 * 1024)), /^422 .*too large once/],
    [
      withPart(sheet, cells, (xml) => xml.replace("</sheetData>", farCell)),
      /^422 .*too large once/,
    ],
  ]) {
    expect(await refusal(file)).toMatch(cause);
  }
  const { body: template } = await staff.call("GET /staff/subscriptions/template?format=csv");
  expect(await importSheet(staff, Buffer.from(template))).toMatchObject({
    created: 0,
    problems: [],
  });
}, 120_000);

test.runIf(DATA)(
  "the sample sheet has no problem, and another product's say what is missing",
  async () => {
    const { staff } = await company();
    const sample = readFileSync(join(DATA, "subscriptions.csv"));
    expect(await importSheet(staff, sample)).toMatchObject({
      created: 7,
      newSites: 2,
      problems: [],
    });
    expect(await staff.all("/staff/subscriptions?search=joseph")).toMatchObject([
      {
        plate: "KA00AB2002",
        windowStart: "05:30",
        payoutAmountPaise: 18_50,
        endDate: "2027-05-31",
        lat: 12.9101,
      },
    ]);
    for (const name of readdirSync(join(DATA, "route4me")).filter((file) =>
      file.startsWith("r4m"),
    )) {
      await expect(read(readFileSync(join(DATA, "route4me", name)))).rejects.toMatchObject({
        problem: {
          code: "sheet_lacks_columns",
          values: { columns: expect.stringContaining("Plate") },
        },
      });
    }
  },
);
