import { listPartners, releaseFeed, type PartnerFeed } from '@apt/contract/api/console';
import { listFeedHealth } from '@apt/contract/api/feeds';
import { useChange } from '../api';
import { amount, Tag, Verbatim, When } from '../parts/cells';
import { Failure } from '../parts/Notice';
import { SyncHealth } from '../parts/SyncHealth';
import { ListTable } from '../parts/Table';

const TONES = {
  waiting: 'neutral',
  ok: 'good',
  failing: 'bad',
  current: 'good',
  expired: 'bad',
  held: 'attention',
} as const;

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

function Partners() {
  const release = useChange(releaseFeed);

  function askToRelease({ id, partner }: PartnerFeed) {
    if (confirm(`Release this feed of ${partner}? The listings that it lacks will be withdrawn.`))
      release.mutate({ params: { id } });
  }

  return (
    <>
      <h2>Listing partners</h2>
      <Failure error={release.error} />
      <ListTable
        label="Listing partners"
        endpoint={listPartners}
        request={{ query: {} }}
        empty="No partner has sent listings."
        columns={{
          Partner: ({ partner }) => partner,
          'Feed date': ({ date }) => <time>{date}</time>,
          Adverts: ({ advertCount }) => amount(advertCount),
          Status: ({ status }) => <Tag tone={TONES[status]}>{status}</Tag>,
          Action: (feed) =>
            feed.status === 'held' && (
              <button type="button" disabled={release.isPending} onClick={() => askToRelease(feed)}>
                Release
              </button>
            ),
        }}
      />
    </>
  );
}

export function Health() {
  return (
    <>
      <SyncHealth />
      <PolledFeeds />
      <Partners />
    </>
  );
}
