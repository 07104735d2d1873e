/** Titles of sample documents. */
export const LONG_TITLE =
  'ບົດສະເໜີປັບປຸງຖານຂໍ້ມູນສະຖິຕິ ແລະ ການເຊື່ອມໂຍງຂໍ້ມູນລະຫວ່າງບັນດາກົມ, ພະແນກ ແລະ ຫ້ອງການຂັ້ນແຂວງ ໃນໄລຍະຫ້າປີຕໍ່ໜ້າ';
export const SCANNED_TITLE = 'ໜັງສືເຊີນເຂົ້າຮ່ວມກອງປະຊຸມປະຈຳປີ';
export const REPORT_TITLE = 'ບົດລາຍງານການສ້ອມແປງຊົນລະປະທານຫຼັງນ້ຳຖ້ວມ';
export const REJECTED_TITLE = 'Proposal to rent a second storage room';
/** Waits for the signature of `cabinet`, who has a saved one. */
export const SIGNING_TITLE = 'Joint instruction on budget reporting';

/** Opens the screen or the sheet of the open document's action `name`. */
export async function selectAction(phone, name) {
  await phone.press(phone.t('common.moreActions'));
  await phone.press(phone.t(`documents.actions.${name}`));
}

/** Holds requests to `url`. `fail` answers them with 500, and `release` lets later ones through. */
export async function holdRequests({ page }, url) {
  let { promise: answer, resolve } = Promise.withResolvers();
  await page.route(url, async route => (await answer)(route));
  function answerWith(handler) {
    resolve(handler);
    answer = handler;
  }
  return {
    fail: () =>
      answerWith(route =>
        route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR', params: {} } }),
      ),
    release: () => answerWith(route => route.fallback()),
  };
}

/** Returns a function that counts the taps on the page since this call. */
export async function startTapCounter({ page }) {
  const counter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
