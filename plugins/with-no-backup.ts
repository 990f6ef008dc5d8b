import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const EXCLUDED_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDED_DOMAINS}</cloud-backup>
  <device-transfer>${EXCLUDED_DOMAINS}</device-transfer>
</data-extraction-rules>
`;

const LAUNCH_STATEMENT = 'let delegate = ReactNativeDelegate()';

const EXCLUSION_STATEMENTS = `var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    do {
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Documents from backup: %@", error.localizedDescription)
    }

    `;

// From Android 12, allowBackup="false" no longer stops a transfer to another phone.
const withExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'data_extraction_rules.xml'), EXTRACTION_RULES);

      return modConfig;
    },
  ]);

const withExtractionRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';

    return modConfig;
  });

// Documents holds the databases and the photos, and no Expo module can exclude it from backup.
const withDocumentsExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;

    if (!appDelegate.contents.includes(LAUNCH_STATEMENT)) {
      throw new Error(`${appDelegate.path} lacks the statement "${LAUNCH_STATEMENT}"`);
    }

    appDelegate.contents = appDelegate.contents
      .replace(EXCLUSION_STATEMENTS, '')
      .replace(LAUNCH_STATEMENT, EXCLUSION_STATEMENTS + LAUNCH_STATEMENT);

    return modConfig;
  });

/** Keeps the app's data out of cloud backups and of transfers to another phone. */
const withNoBackup: ConfigPlugin = (config) =>
  withPlugins(config, [
    withExtractionRulesFile,
    withExtractionRulesAttribute,
    withDocumentsExclusion,
  ]);

export default withNoBackup;
