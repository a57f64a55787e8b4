const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

// Android backs up only what is included. Shared preferences, where expo-secure-store keeps the
// sign-in secret, are not.
const ANDROID_RULES = `
    <include domain="database" path="async-storage" />
    <include domain="file" path="attachments" />
`;

const ANDROID_RULE_FILES = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>${ANDROID_RULES}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${ANDROID_RULES}  </cloud-backup>
  <device-transfer>${ANDROID_RULES}  </device-transfer>
</data-extraction-rules>`,
};

// AsyncStorage marks a database's directory as excluded from backups each time it opens it, and has
// no option to turn that off. The document directory is backed up by default.
const IOS_BACKUP_OBSERVER = `    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.didEnterBackgroundNotification, object: nil, queue: nil
    ) { _ in
      let databasesUrl = URL.applicationSupportDirectory
        .appendingPathComponent("\\(Bundle.main.bundleIdentifier ?? "")/async-storage/databases")
      let databaseUrls = try? FileManager.default.contentsOfDirectory(
        at: databasesUrl, includingPropertiesForKeys: nil)
      for databaseUrl in databaseUrls ?? [] {
        try? (databaseUrl as NSURL).setResourceValue(false, forKey: .isExcludedFromBackupKey)
      }
    }`;

function withAndroidRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      for (const [fileName, xml] of Object.entries(ANDROID_RULE_FILES)) {
        const contents = `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`;
        await writeFile(path.join(outputDirectory, fileName), contents);
      }
      return modConfig;
    },
  ]);
}

function withAndroidRuleAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

function withIosBackupObserver(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: IOS_BACKUP_OBSERVER,
      tag: 'device-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

/** Includes the notebook and its files in the phone's own backup, which is a guest's only copy. */
module.exports = function withDeviceBackup(config) {
  return withPlugins(config, [
    withAndroidRuleFiles,
    withAndroidRuleAttributes,
    withIosBackupObserver,
  ]);
};
