import type { Haptics } from '@/services/haptics';
import type { DeviceLocale, LocaleService } from '@/services/locale';
import type { Appearance, SystemAppearance } from '@/services/systemAppearance';

export class FakeLocale implements LocaleService {
  deviceLocale: DeviceLocale = {
    languageTags: ['en-GB'],
    regionCode: 'GB',
    uses24HourClock: true,
    firstWeekday: 1,
  };

  getDeviceLocale() {
    return this.deviceLocale;
  }
}

export class FakeHaptics implements Haptics {
  impactCount = 0;

  playImpact() {
    this.impactCount += 1;
  }

  playSelection() {}
}

export class FakeSystemAppearance implements SystemAppearance {
  appearance: Appearance = 'system';

  async apply(appearance: Appearance) {
    this.appearance = appearance;
  }
}
