interface Waiter<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/** Runs calls that arrive together as one batch, so that they share a commit and its disk sync. */
export function batched<Input, Output>(
  maxSize: number,
  run: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const waiting: Waiter<Input, Output>[] = [];
  let draining = false;

  async function drain() {
    const batch = waiting.splice(0, maxSize);
    try {
      const outputs = await run(batch.map(({ input }) => input));
      outputs.forEach((output, index) => batch[index]?.resolve(output));
    } catch (error) {
      // Those still waiting would meet the same outage, each batch after its own timeout.
      for (const { reject } of [...batch, ...waiting.splice(0)]) reject(error);
    }
    draining = waiting.length > 0;
    if (draining) setImmediate(() => void drain());
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (!draining) setImmediate(() => void drain());
      draining = true;
    });
}
