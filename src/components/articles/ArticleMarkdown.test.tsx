import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ArticleMarkdown } from './ArticleMarkdown';

test('an https link opens', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<ArticleMarkdown markdown="Read [the source](https://example.org/source)." />);

  await userEvent.press(screen.getByRole('link', { name: 'the source' }));

  expect(openURL).toHaveBeenCalledWith('https://example.org/source');
});

test.each([
  '[label](javascript:alert(1))',
  '[label](fernfork://stamp?nonce=ABC123)',
  '[label](tel:02079460000)',
  '[label](/relative)',
  '[label][reference]\n\n[reference]: data:text/html,x',
  '[![label](https://example.org/a.png)](fernfork://sign-in)',
])('%j is inert text', (markdown) => {
  render(<ArticleMarkdown markdown={markdown} />);

  expect(screen.getByText('label')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test.each(['<script>alert(1)</script>', '<a href="https://example.org">label</a>'])(
  'the HTML %j shows as typed',
  (markdown) => {
    render(<ArticleMarkdown markdown={markdown} />);

    expect(screen.getByText(markdown)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  },
);

test('an image shows its description and is not loaded', () => {
  render(<ArticleMarkdown markdown="![A chart](https://example.org/chart.png)" />);

  expect(screen.getByText('A chart')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toContain('chart.png');
});
