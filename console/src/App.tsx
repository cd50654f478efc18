import { checkOperator } from '@apt/contract/api/console';
import { useQuery } from '@tanstack/react-query';
import { useState, useSyncExternalStore, type ComponentType } from 'react';
import { isWrongToken, operatorToken, queryClient, reading } from './api';
import { AuditLog } from './pages/AuditLog';
import { Deals } from './pages/Deals';
import { Health } from './pages/Health';
import { Imports } from './pages/Imports';
import { Incomplete } from './pages/Incomplete';
import { Merge } from './pages/Merge';
import { Messages } from './pages/Messages';
import { Reports } from './pages/Reports';
import { SignIn } from './pages/SignIn';
import { Failure, Notice } from './parts/Notice';

const PAGES: { name: string; title: string; Content: ComponentType<{ params: URLSearchParams }> }[] = [
  { name: 'reports', title: 'Reports', Content: Reports },
  { name: 'deals', title: 'Deals', Content: Deals },
  { name: 'incomplete', title: 'Missing details', Content: Incomplete },
  { name: 'merge', title: 'Merge', Content: Merge },
  { name: 'imports', title: 'Imports', Content: Imports },
  { name: 'health', title: 'Health', Content: Health },
  { name: 'messages', title: 'Messages', Content: Messages },
  { name: 'audit', title: 'Audit log', Content: AuditLog },
];

function onHashChange(listener: () => void) {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

function Workspace({ onSignOut }: { onSignOut(): void }) {
  const hash = useSyncExternalStore(onHashChange, () => location.hash);
  const [shown, params] = hash.slice(1).split('?');
  const page = PAGES.find(({ name }) => name === shown) ?? PAGES[0]!;
  const session = useQuery(reading(checkOperator, {}));
  const demo = session.data?.demo;
  // A switch of dataset drops what was chosen. Imports stays, as its upload is what causes one.
  const contentKey = page.Content === Imports ? hash : `${hash} ${demo}`;

  if (isWrongToken(session.error)) return <SignIn onSignedIn={() => session.refetch()} />;
  return (
    <>
      <header className="row">
        <strong>Data console</strong>
        <nav className="row">
          {PAGES.map(({ name, title }) => (
            <a key={name} href={`#${name}`} aria-current={name === page.name ? 'page' : undefined}>
              {title}
            </a>
          ))}
        </nav>
        <button type="button" onClick={onSignOut}>
          Sign out
        </button>
      </header>
      <main>
        {demo && (
          <Notice tone="attention">
            This server is showing the demo, so what you read and change here is invented data. Uploads alone
            go to the real database, which then replaces the demo.
          </Notice>
        )}
        <h1>{page.title}</h1>
        <Failure error={session.error} />
        {session.data && <page.Content key={contentKey} params={new URLSearchParams(params)} />}
      </main>
    </>
  );
}

export function App() {
  const [signedIn, setSignedIn] = useState(operatorToken.get() !== null);
  function signOut() {
    operatorToken.clear();
    queryClient.clear();
    setSignedIn(false);
  }
  return signedIn ? <Workspace onSignOut={signOut} /> : <SignIn onSignedIn={() => setSignedIn(true)} />;
}
