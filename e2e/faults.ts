// AsyncStorage wraps each localStorage result in a promise, so a pending promise stalls the call.

export async function stallHistoryReads(page) {
  await page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (key) =>
      key.startsWith("history.") ? new Promise(() => {}) : getItem(key);
  });
  await page.reload();
  await page.getByText("Loading your games…").waitFor();
}

export function failWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("simulated write failure");
    };
  });
}

/** Makes the next render of a player's initial throw, without logging the expected error. */
export function failNextRender(page) {
  return page.evaluate(() => {
    console.error = () => {};
    const { toUpperCase } = String.prototype;
    Object.assign(String.prototype, {
      toUpperCase() {
        if (`${this}` === "Ana") throw new Error("simulated render failure");
        return toUpperCase.call(this);
      },
    });
  });
}
