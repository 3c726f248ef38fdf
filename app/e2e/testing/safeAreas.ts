/** Takes the room of a phone's status bar and home bar from the page. Call it before the page loads. */
export async function withSafeAreas({ context, page }) {
  const browser = await context.newCDPSession(page);
  await browser.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 24, bottom: 24 } });
}
