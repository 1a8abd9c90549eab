import { parseApiUrl } from '../apiUrl';

describe('parseApiUrl', () => {
  it('removes outer whitespace and a trailing slash', () => {
    const actual = parseApiUrl(' https://example.com/api/ ', { isRelease: true });

    expect(actual).toBe('https://example.com/api');
  });

  it.each([undefined, '', 'example.com', 'https://', 'https://example.com?key=1'])('rejects %p', (value) => {
    expect(() => parseApiUrl(value, { isRelease: false })).toThrow("must be the server's URL");
  });

  it('rejects HTTP in a release build', () => {
    expect(() => parseApiUrl('http://example.com', { isRelease: true })).toThrow('must use HTTPS');
  });

  it('accepts HTTP in a debug build', () => {
    const actual = parseApiUrl('http://localhost:8080', { isRelease: false });

    expect(actual).toBe('http://localhost:8080');
  });
});
