import { scrubCrashEvent } from '@/services/scrub-crash-event';

it("removes the user's text from every field that can hold it", () => {
  const event = scrubCrashEvent({
    type: undefined,
    message: 'PRIVATE',
    user: { email: 'PRIVATE@example.com' },
    request: { url: 'https://example.com/api/v1/catalog/search?query=PRIVATE' },
    breadcrumbs: [{ message: 'PRIVATE' }],
    extra: { note: 'PRIVATE' },
    contexts: { device: { name: 'PRIVATE phone', model: 'Pixel 9' }, item: { title: 'PRIVATE' } },
    exception: { values: [{ type: 'SyntaxError', value: 'Unexpected token in "PRIVATE"' }] },
  });

  expect(JSON.stringify(event)).not.toContain('PRIVATE');
});

it('keeps the release, error type and stack trace', () => {
  const exception = { type: 'TypeError', stacktrace: { frames: [{ function: 'sortItems' }] } };

  const event = scrubCrashEvent({
    type: undefined,
    release: 'app.sayso@1.0.0',
    exception: { values: [exception] },
  });

  expect(event).toMatchObject({ release: 'app.sayso@1.0.0', exception: { values: [exception] } });
});
