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

/** Holds requests to `url` until `fail` answers them with 500 or `release` lets them through. */
export async function holdRequests({ page }, url) {
  const heldRoutes = [];
  let handleRoute = route => heldRoutes.push(route);
  await page.route(url, route => void handleRoute(route));
  function setHandler(handler) {
    handleRoute = handler;
    heldRoutes.splice(0).forEach(handler);
  }
  const failure = { status: 500, json: { code: 'INTERNAL_ERROR', params: {} } };
  return {
    fail: () => setHandler(route => route.fulfill(failure)),
    release: () => setHandler(route => route.fallback()),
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
