import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

interface Login {
  email: string;
  role: string;
  position: string;
}

const POLL_INTERVAL_MS = 1000;

function useDevRoute<Data>(name: string): Data[] {
  const { data = [] } = useQuery<Data[]>({
    queryKey: [name],
    queryFn: async () => (await fetch(`/api/dev/${name}`)).json(),
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });
  return data;
}

function LoginPanel() {
  const logins = useDevRoute<Login>('logins');
  const [latestCode] = useDevRoute<{ to: string; code: string }>('codes');
  return (
    <>
      <h1>Champa Office preview</h1>
      <h2>Latest code</h2>
      <output>
        {latestCode ? (
          <>
            <strong>{latestCode.code}</strong>
            {latestCode.to}
          </>
        ) : (
          'No code has been requested yet.'
        )}
      </output>
      <h2>Test logins</h2>
      <p>
        Choose Email on the sign-in screen. Any other address registers a new user, who can join
        with the code <code>CHAMPA27</code>. A private window acts as a second phone.
      </p>
      <table>
        <tbody>
          {logins.map(({ email, role, position }) => (
            <tr key={email}>
              <td>
                <code>{email}</code>
              </td>
              <td>{role}</td>
              <td>{position}</td>
            </tr>
          ))}
        </tbody>
      </table>
      {logins.length === 0 && <p>Waiting for the server…</p>}
    </>
  );
}

createRoot(document.getElementById('panel')!).render(
  <QueryClientProvider client={new QueryClient()}>
    <LoginPanel />
  </QueryClientProvider>,
);
