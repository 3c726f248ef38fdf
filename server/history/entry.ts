import { v7 as newId } from "uuid";
import { inChunks } from "../chunks";
import { type Context, instantNow } from "../context";
import { subjectsOf, type Written } from "./subjects";

export interface StaffWrite extends Written {
  staffId: string;
  action: string;
  isEdit: boolean;
}

/** Of the request, it keeps ids, a status, an amount and names of fields, which deletion can leave. */
export async function addEntry(tx: Context, write: StaffWrite): Promise<void> {
  const { staffId, action, isEdit, params, body } = write;
  const { subjectIds, ...subjects } = await subjectsOf(tx, write);
  const { status, amountPaise = body.payoutAmountPaise } = body;
  const recordId = Object.values(params)[0] ?? body.id;
  const fields = Object.keys(body).filter(
    (name) => body[name] !== undefined && !/^seen/.test(name),
  );
  const [id, at] = [newId(), instantNow(tx)];
  await tx.db
    .insertInto("staff_history")
    .values({
      ...{ id, at, staffId, action, ...subjects },
      recordId: typeof recordId === "string" ? recordId : null,
      status: typeof status === "string" ? status : null,
      amountPaise: typeof amountPaise === "number" ? amountPaise : null,
      fields: JSON.stringify(isEdit ? fields : []),
    })
    .execute();
  await inChunks(subjectIds, (some) =>
    tx.db
      .insertInto("staff_history_subjects")
      .values(some.map((subjectId) => ({ subjectId, at, entryId: id })))
      .execute(),
  );
}
