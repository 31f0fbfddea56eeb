import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {fonts} from '../../src/styles/theme';

test.each(Object.values(fonts))(
  'the iOS project bundles and registers %s',
  fontName => {
    expect(
      readFileSync('ios/Bambalina.xcodeproj/project.pbxproj', 'utf8'),
    ).toContain(`${fontName}.ttf in Resources`);
    expect(readFileSync('ios/Bambalina/Info.plist', 'utf8')).toContain(
      `<string>${fontName}.ttf</string>`,
    );
  },
);

test.each([
  ['Debug', '', 0],
  ['Release', 'https://theatre.example', 0],
  ['Release', '', 1],
  ['Release', 'http://theatre.example', 1],
  ['Release', 'https://theatre.example/', 1],
])(
  'the check of an iOS %s build with the server URL "%s" exits with %d',
  (configuration, serverUrl, expectedExitCode) => {
    const {status} = spawnSync('sh', ['ios/check-server-url.sh'], {
      env: {
        ...process.env,
        CONFIGURATION: configuration,
        BAMBALINA_SERVER_URL: serverUrl,
      },
    });

    expect(status).toBe(expectedExitCode);
  },
);
