import type { Booking, BookingStatus, Role, Schemas } from '../api/types';

export type BookingStep = Schemas['BookingStep'];

/** A step that follows from the booking's status. */
interface StatusStep {
  name:
    | 'reserved'
    | 'secured'
    | 'waitlisted'
    | 'book'
    | 'bookLater'
    | 'pending'
    | 'booked';
  isDone: boolean;
  documentKind?: undefined;
}

/** A step with a prepared document, which the user ticks off. */
interface DocumentStep {
  name: BookingStep | 'employerRequest';
  isDone: boolean;
  documentKind: BookingStep;
}

export type NextStep = StatusStep | DocumentStep;

/** The works council resolves on training (§ 37(6) BetrVG); the other roles need no resolution. */
export function needsResolution(role: Role): boolean {
  return role === 'worksCouncil' || role === 'economicCommittee';
}

function getFirstAndLastStep(status: BookingStatus): [StatusStep, StatusStep] {
  switch (status) {
    case 'waitlisted':
      return [
        { name: 'waitlisted', isDone: true },
        { name: 'bookLater', isDone: false },
      ];
    case 'reserved':
      return [
        { name: 'reserved', isDone: true },
        { name: 'book', isDone: false },
      ];
    default:
      return [
        { name: 'secured', isDone: true },
        { name: status === 'booked' ? 'booked' : 'pending', isDone: true },
      ];
  }
}

/** Lists the steps of an active booking in the order in which they are taken. */
export function listNextSteps(
  { status, completedSteps }: Pick<Booking, 'status' | 'completedSteps'>,
  role: Role,
): NextStep[] {
  const [firstStep, lastStep] = getFirstAndLastStep(status);
  const documentKinds: BookingStep[] = needsResolution(role)
    ? ['resolution', 'employerNotice']
    : ['employerNotice'];
  const documentSteps = documentKinds.map((documentKind): DocumentStep => ({
    // Without a statutory role there is no right to training, so the letter is a request.
    name: role === 'other' ? 'employerRequest' : documentKind,
    isDone: completedSteps.includes(documentKind),
    documentKind,
  }));
  return [firstStep, ...documentSteps, lastStep];
}

export function toggleStep(
  completedSteps: BookingStep[],
  step: BookingStep,
): BookingStep[] {
  return completedSteps.includes(step)
    ? completedSteps.filter(completedStep => completedStep !== step)
    : [...completedSteps, step];
}
