import type { ComponentType } from 'react';

import type { Course } from '@core/model';

export interface SourceDialogProps {
  course?: Course;
  onChosen: () => void;
  onDismiss: () => void;
}

// A phone has none of the simulated walker: only this file's web twin leads to it.
export const SourceDialog: ComponentType<SourceDialogProps> | null = null;
export const SimulatorBar: ComponentType | null = null;
