import { listFeedHealth } from '@apt/contract/api/feeds';
import { Tag, Verbatim, When } from '../parts/cells';
import { ListTable } from '../parts/Table';

const TONES = { waiting: 'neutral', ok: 'good', failing: 'bad' } as const;

function PolledFeeds() {
  return (
    <>
      <h2>News and partner feeds</h2>
      <ListTable
        label="Polled feeds"
        endpoint={listFeedHealth}
        request={{ query: {} }}
        empty="No feed is polled. Name some in NEWS_FEEDS or LISTING_FEEDS."
        columns={{
          Feed: ({ name, kind }) => (
            <Verbatim>
              {name}
              <small>{kind}</small>
            </Verbatim>
          ),
          Status: ({ status }) => <Tag tone={TONES[status]}>{status}</Tag>,
          'Last success': ({ lastSuccessAt }) => <When at={lastSuccessAt} />,
          'Last error': ({ lastErrorAt, lastError }) => (
            <Verbatim>
              <When at={lastErrorAt} />
              <small>{lastError}</small>
            </Verbatim>
          ),
          'Next try': ({ retryAt }) => <When at={retryAt} />,
        }}
      />
    </>
  );
}

export function Health() {
  return <PolledFeeds />;
}
