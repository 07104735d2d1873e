import {
  holdRequests,
  LONG_TITLE,
  REJECTED_TITLE,
  SCANNED_TITLE,
  selectAction,
} from '../support/documents';
import { createPhoto } from '../support/files';
import { expect } from '../support/fixtures';
import { defineCapture } from './capture';
import { captureActionSheets, captureHeldStates, scrollToText } from './documentSteps';

defineCapture('document lists', async ({ openPhone, capture, captureStates, capturePrompt }) => {
  const phone = await openPhone('admin');
  const { t } = phone;
  await captureStates(phone, 'document-tasks', () => phone.press(t('documents.tasks.register')));
  await phone.press('Request for district population figures');
  await capture(phone, 'document', 'to-register');
  await captureActionSheets(capturePrompt, phone, ['register', 'return_to_owner', 'archive']);
  await phone.press(t('common.back'));
  await phone.press(t('common.back'));

  await captureStates(phone, 'documents', () => phone.openTab(t('tabs.Documents')));
  await phone.openTab(t('documents.directions.outgoing'));
  await capture(phone, 'documents', 'outgoing');
  await phone.press('Notice on the budget plan review');
  await capture(phone, 'document', 'approved');
  await captureActionSheets(capturePrompt, phone, ['mark_sent']);
});

defineCapture(
  'document detail',
  async ({
    openPhone,
    capture,
    captureStates,
    captureOffline,
    captureFailedWrite,
    captureForm,
    capturePrompt,
  }) => {
    const phone = await openPhone('member');
    const { t } = phone;
    await phone.press(REJECTED_TITLE);
    await capture(phone, 'document', 'rejected');
    await captureActionSheets(capturePrompt, phone, ['revise']);
    await phone.press(t('common.back'));
    await phone.press('Notes for the data quality workshop');
    await capture(phone, 'document', 'draft');
    await captureActionSheets(capturePrompt, phone, ['send_to_secretariat', 'discard']);
    await phone.press(t('common.back'));

    await phone.openTab(t('tabs.Documents'));
    await phone.getButton(LONG_TITLE).waitFor();
    await captureStates(phone, 'document', () => phone.press(LONG_TITLE));
    await scrollToText(phone, t('documents.timeline'));
    await capture(phone, 'document', 'timeline');
    await selectAction(phone, 'withdraw');
    await captureForm(phone, 'withdraw-sheet');
    await captureFailedWrite(phone, 'withdraw-sheet', () =>
      phone.press(t('documents.actions.withdraw')),
    );
    await phone.press(t('common.close'));
    await selectAction(phone, 'comment');
    await phone.fill(t('common.comment'), LONG_TITLE);
    await capture(phone, 'comment-sheet');
    await captureOffline(phone, 'comment-sheet');
    await captureFailedWrite(phone, 'comment-sheet', () => phone.press(t('common.send')));
  },
);

defineCapture(
  'submission and files',
  async ({ openPhone, capture, captureStates, captureOffline, captureFailedWrite }) => {
    const phone = await openPhone('secretariat');
    const { t } = phone;
    await capture(phone, 'home', 'secretariat');
    await phone.openDocument('incoming', SCANNED_TITLE);
    await capture(phone, 'document', 'registered');
    await phone.press(t('common.moreActions'));
    await capture(phone, 'document-menu');
    await captureOffline(phone, 'document-menu');
    await captureStates(phone, 'submit-sheet', () => phone.press(t('documents.actions.submit')));
    await phone.press(t('common.close'));

    const pageRequests = await holdRequests(phone, /pages\/1\?size=reading/);
    await phone.press(t('files.open'));
    await captureHeldStates(capture, phone, 'file-viewer', pageRequests);
    await capture(phone, 'file-viewer');
    await captureOffline(phone, 'file-viewer');
    await captureFailedWrite(phone, 'file-export', () => phone.press(t('common.save')));
    await phone.press(t('common.close'));
    await phone.press(t('files.open'));
    const fileRequests = await holdRequests(phone, /\/files\/[\w-]+$/);
    await phone.press(t('files.showOriginal'));
    await captureHeldStates(capture, phone, 'original-pdf', fileRequests);
  },
);

defineCapture(
  'document form',
  async ({ openPhone, connectApi, capture, captureOffline, captureFailedWrite }) => {
    const phone = await openPhone('secretariat');
    const { t, page } = phone;
    const register = () => phone.press(t('documents.actions.register'));
    await phone.press(t('home.registerIncoming'));
    await capture(phone, 'new-document', 'empty');
    const uploadRequests = await holdRequests(phone, /\/files\?/);
    const notes = {
      name: `${LONG_TITLE.slice(0, 40)}.txt`,
      mimeType: 'text/plain',
      buffer: Buffer.from('Notes'),
    };
    await phone.pickFiles(t('files.sources.files'), notes);
    await captureHeldStates(capture, phone, 'upload', uploadRequests);
    await phone.pickFiles(t('files.sources.photos'), await createPhoto());
    await expect(phone.getByRole('progressbar', t('files.uploading'))).toHaveCount(0);
    await register();
    await capture(phone, 'new-document', 'field-errors');
    await phone.fill(t('documents.fields.title'), LONG_TITLE);
    await phone.openField(t('documents.fields.access'));
    await phone.choose('Statistics');
    await capture(phone, 'access-picker');
    await phone.press(t('common.done'));
    await scrollToText(phone, t('documents.fields.urgency'));
    await capture(phone, 'new-document', 'lower-fields');
    await scrollToText(phone, t('documents.fields.attachments'));
    await capture(phone, 'new-document');
    await captureOffline(phone, 'new-document');
    await captureFailedWrite(phone, 'new-document', register);
    await phone.press(t('common.close'));
    await phone.press(t('home.registerIncoming'));
    await capture(phone, 'new-document', 'restored');

    await register();
    await phone.press(notes.name);
    await capture(phone, 'file-viewer', 'empty');
    await phone.press(t('common.close'));
    await selectAction(phone, 'edit');
    await capture(phone, 'edit-document');
    await captureOffline(phone, 'edit-document');
    await captureFailedWrite(phone, 'edit-document', () => phone.press(t('common.save')));

    // The comment's socket event makes the phone fetch the document again.
    const api = await connectApi('secretariat');
    const [{ id }] = (await api.call('GET', '/documents?direction=incoming&status=registered'))
      .items;
    await page.route(`**/documents/${id}`, route =>
      route.fulfill({ status: 404, json: { code: 'NOT_FOUND', params: {} } }),
    );
    await api.call('POST', `/documents/${id}/comments`, { comment: 'Filed' });
    await expect(phone.getText(t('common.noAccess'))).toBeVisible();
    await capture(phone, 'edit-document', 'no-permission');
    await phone.press(t('common.close'));
    await capture(phone, 'document', 'no-permission');
  },
);
