/** How many statements `work` runs through the context that it is given. */
export async function countStatements(ctx, work) {
  let count = 0;
  const db = ctx.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      count += 1;
      return result;
    },
  });
  await work({ ...ctx, db, transaction: (inside) => db.transaction().execute(inside) });
  return count;
}
