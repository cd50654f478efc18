import { listMessages } from '@apt/contract/api/accounts';
import { Verbatim, When } from '../parts/cells';
import { ListTable } from '../parts/Table';

export function Messages() {
  return (
    <ListTable
      label="Messages"
      endpoint={listMessages}
      request={{ query: {} }}
      empty="No one has written to the customer center."
      columns={{
        Received: ({ createdAt }) => <When at={createdAt} />,
        'Reply to': ({ email }) => (
          <a href={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`}>{email}</a>
        ),
        Message: ({ text }) => <Verbatim>{text}</Verbatim>,
      }}
    />
  );
}
