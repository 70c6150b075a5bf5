import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { queryClient } from '@/services/query-client';
import { newOwner, serverUrl, signInAs } from '../../../test/owner';
import JobPhoto from './JobPhoto';

test('the token goes with a photo, in the one form of source that Android reads it from', async () => {
  const owner = await newOwner();
  await signInAs(owner);
  render(
    <QueryClientProvider client={queryClient}>
      <JobPhoto photo={{ thumbUrl: '/photos/1?size=thumb' }} />
    </QueryClientProvider>,
  );
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source).toEqual([
      {
        uri: `${serverUrl}/photos/1?size=thumb`,
        headers: { Authorization: `Bearer ${owner.token}` },
      },
    ]),
  );
});
