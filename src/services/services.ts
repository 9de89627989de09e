import type { ComponentType } from 'react';

import type { ClockService } from './clock.service';
import type { DateTimeDialogProps } from './dateTimeDialog.service';
import type { FileService } from './files.service';
import type { LocaleService } from './locale.service';
import type { NotificationService } from './notifications.service';
import type { Repository } from './repository.service';
import type { SystemService } from './system.service';
import type { WidgetService } from './widgets.service';

/** Everything that the app needs from its platform. An entry point creates one. */
export interface Services {
  repository: Repository;
  clock: ClockService;
  locale: LocaleService;
  notifications: NotificationService;
  widgets: WidgetService;
  files: FileService;
  system: SystemService;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}
