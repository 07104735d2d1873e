import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { sendDueReminders } from '../../src/modules/notifications/sendDueReminders.ts';
import { connectSocket, listItems, requireSuccess } from '../support/client.ts';
import { WAIT_OPTIONS } from '../support/durations.ts';
import {
  createApprovedDocument,
  createSubmittedDocument,
  createTestDocument,
  createTestOrganisation,
  decideDocument,
} from '../support/factories.ts';
import { countNotifications } from '../support/notifications.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation, divisionHead;

beforeEach(async () => {
  server.clock.set('2027-01-20T02:00:00Z');
  organisation = await createTestOrganisation(server);
  ({ divisionHead } = organisation);
});

function listNotifications(client) {
  return listItems(client, '/notifications');
}

async function getUnreadCount(client) {
  return (await requireSuccess(client.get('/home'))).unreadNotificationCount;
}

describe('the list', () => {
  it('tells an approver about a submission', async () => {
    const { id } = await createSubmittedDocument(organisation, { title: 'Leave plan' });

    expect(await listNotifications(divisionHead)).toMatchObject([
      {
        kind: 'approval_requested',
        actor: { displayName: 'Member' },
        document: { id, title: 'Leave plan' },
        readAt: null,
      },
    ]);
  });

  it('announces a notification on the socket', async () => {
    const { getEvents } = await connectSocket(server, divisionHead);

    await createSubmittedDocument(organisation);

    expect(await getEvents('notification:changed')).toEqual([{ orgId: organisation.orgId }]);
  });

  it('does not notify the author of a comment', async () => {
    const { id } = await createSubmittedDocument(organisation);

    await divisionHead.post(`/documents/${id}/comments`, { comment: 'Why?' });

    expect(await countNotifications(server, organisation.member, 'document_commented')).toBe(1);
    expect(await countNotifications(server, divisionHead, 'document_commented')).toBe(0);
  });

  it('hides a notification whose document is no longer readable', async () => {
    const { id } = await createTestDocument(organisation.member);

    await organisation.member.post(`/documents/${id}/discard`);

    expect(await listNotifications(organisation.secretariat)).toEqual([]);
    expect(await getUnreadCount(organisation.secretariat)).toBe(0);
  });

  it('lowers the unread count when one is read', async () => {
    await createSubmittedDocument(organisation);
    await createSubmittedDocument(organisation);
    const [notification] = await listNotifications(divisionHead);

    await divisionHead.post(`/notifications/${notification.id}/read`);

    expect(await getUnreadCount(divisionHead)).toBe(1);
  });

  it("does not let a user mark another's notification", async () => {
    await createSubmittedDocument(organisation);
    const [notification] = await listNotifications(divisionHead);

    expect((await organisation.admin.post(`/notifications/${notification.id}/read`)).status).toBe(
      404,
    );
  });
});

describe('push', () => {
  it('holds no document title', async () => {
    await createSubmittedDocument(organisation, { title: 'Secret plan' });

    const push = await vi.waitUntil(
      () => server.senders.sentPushes.find(({ userId }) => userId === divisionHead.userId),
      WAIT_OPTIONS,
    );

    expect(JSON.stringify(push)).not.toContain('Secret plan');
  });

  it('does not fail the action when the sender fails', async () => {
    const send = vi.spyOn(server.senders.pushSender, 'send');
    onTestFinished(() => send.mockRestore());
    send.mockRejectedValue(new Error('ntfy unavailable'));

    expect((await createSubmittedDocument(organisation)).status).toBe('in_review');
  });
});

describe('due reminders', () => {
  it('reach the owner and the current approver only', async () => {
    const { id } = await createSubmittedDocument(organisation, {
      dueDate: '2027-01-20',
      isVisibleToAllUnits: true,
    });
    await decideDocument(divisionHead, id);

    await sendDueReminders(server.context);

    const names = ['member', 'divisionHead', 'director', 'minister', 'financeMember'];
    expect(
      await Promise.all(
        names.map(name => countNotifications(server, organisation[name], 'document_due')),
      ),
    ).toEqual([1, 0, 1, 0, 0]);
  });

  it('are sent once a day', async () => {
    await createSubmittedDocument(organisation, { dueDate: '2027-01-18' });

    await Promise.all([sendDueReminders(server.context), sendDueReminders(server.context)]);
    server.clock.set('2027-01-21T02:00:00Z');
    await sendDueReminders(server.context);

    expect(await countNotifications(server, divisionHead, 'document_overdue')).toBe(2);
  });

  it("wait for the morning in the organisation's time zone", async () => {
    await createSubmittedDocument(organisation, { dueDate: '2027-01-21' });
    server.clock.set('2027-01-21T00:59:00Z');

    await sendDueReminders(server.context);

    expect(await countNotifications(server, divisionHead, 'document_due')).toBe(0);
  });

  it('skip a completed document', async () => {
    await createApprovedDocument(organisation, { dueDate: '2027-01-18' });

    await sendDueReminders(server.context);

    expect(await countNotifications(server, organisation.member, 'document_overdue')).toBe(0);
  });
});
