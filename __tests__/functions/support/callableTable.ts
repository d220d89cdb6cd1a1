import { buildConsultationId, DAY_MS, EMPTY_DRAFT_FIELDS } from '@sorrel/domain';
import { PNG_BYTES } from '../../support/mediaFiles';
import { CALLER_EMAIL, CLINICAL_TEXT, PATIENT_DETAILS, SIGN_IN_CODE, VISIT_START } from './callableFixtures';

const SCHEDULE_EDIT = ['schedule.edit'];
const CLINICAL_VIEW = ['clinical.view'];
const CLINICAL_EDIT = ['clinical.edit'];
const PATIENT_EDIT = [...SCHEDULE_EDIT, ...CLINICAL_EDIT];
const CHAT = ['chat'];

const patientId = 'home-patient';
const appointmentId = 'home-appointment';
const conversationId = 'home-conversation';
const text = CLINICAL_TEXT;
const start = VISIT_START + DAY_MS;
const upload = { key: 'home-new-file', sizeBytes: PNG_BYTES.length };
const draftSave = {
  patientId,
  saveId: 'second-save',
  unacknowledgedSaveIds: ['first-save'],
  fields: { ...EMPTY_DRAFT_FIELDS, assessment: text },
};

/**
 * Returns a request to each callable as `userId` would send it. A row's key starts with the callable's name.
 * - `permissions`: each one alone allows the request. Absent for a callable that runs before sign-in.
 * - `request`: an id `home-x` is a stored record, and `home-new-x` is a record that the request creates.
 * - `maxLengths`: the limit of each free-text field, by field name.
 * - `role`: the caller's role, by default `associate`.
 * - `outOfScopeFields`: replaces request fields for a caller who is out of scope.
 * - `isCrossPractice`: true when the record belongs to no practice.
 */
export function buildCallableTable(userId) {
  return {
    requestCode: { request: { email: CALLER_EMAIL, language: 'en' } },
    verifyCode: { request: { email: CALLER_EMAIL, code: SIGN_IN_CODE } },

    createAppointment: {
      permissions: SCHEDULE_EDIT,
      request: {
        appointmentId: 'home-new-appointment',
        patientId,
        providerUserId: userId,
        start,
        durationMin: 30,
        type: text,
      },
      maxLengths: { type: 200 },
    },
    confirmAppointment: { permissions: SCHEDULE_EDIT, request: { appointmentId } },
    rescheduleAppointment: { permissions: SCHEDULE_EDIT, request: { appointmentId, start } },
    cancelAppointment: {
      permissions: SCHEDULE_EDIT,
      request: { appointmentId, reason: text },
      maxLengths: { reason: 200 },
    },
    markNoShow: { permissions: SCHEDULE_EDIT, request: { appointmentId: 'home-confirmed' } },

    createPatient: {
      permissions: PATIENT_EDIT,
      request: { ...PATIENT_DETAILS, patientId: 'home-new-patient', practiceId: 'home-practice' },
      maxLengths: { firstName: 200, lastName: 200 },
      outOfScopeFields: { patientId },
    },
    updatePatient: {
      permissions: PATIENT_EDIT,
      request: { ...PATIENT_DETAILS, patientId, archived: true },
      maxLengths: { firstName: 200, lastName: 200 },
    },
    assignPatient: {
      permissions: PATIENT_EDIT,
      role: 'owner',
      request: { patientId, assignedUserId: 'home-colleague' },
    },

    updateHistorySection: {
      permissions: CLINICAL_EDIT,
      request: { patientId, edit: { section: 'conditions', text, baseRevision: 0 }, pregnant: true },
      maxLengths: { text: 50_000 },
    },
    saveMeasurement: {
      permissions: CLINICAL_EDIT,
      request: {
        measurementId: 'home-new-measurement',
        patientId,
        takenAt: VISIT_START,
        values: { weightKg: 70, heightCm: 175, waistCm: 80, bodyFatPct: 25 },
      },
    },
    voidMeasurement: { permissions: CLINICAL_EDIT, request: { measurementId: 'home-measurement' } },
    saveTestResult: {
      permissions: CLINICAL_EDIT,
      request: {
        testId: 'home-new-test',
        patientId,
        name: text,
        takenOn: '2025-03-03',
        values: [{ name: 'Ferritin', value: '12', unit: 'ng/mL', referenceRange: '15-150' }],
      },
      maxLengths: { name: 200, value: 200, unit: 200, referenceRange: 200 },
    },
    'saveTestResult (file)': {
      permissions: CLINICAL_EDIT,
      request: { testId: 'home-test', patientId, name: text, takenOn: '2025-03-03', values: [], fileKey: 'home-file' },
    },
    voidTestResult: { permissions: CLINICAL_EDIT, request: { testId: 'home-test' } },
    savePlan: {
      permissions: CLINICAL_EDIT,
      request: {
        planId: 'home-new-plan',
        patientId,
        title: text,
        goals: text,
        content: text,
        startDate: '2025-03-03',
        baseRevision: 0,
      },
      maxLengths: { title: 200, goals: 50_000, content: 50_000 },
    },
    archivePlan: { permissions: CLINICAL_EDIT, request: { planId: 'home-plan' } },

    'saveDraft (new)': {
      permissions: CLINICAL_EDIT,
      request: {
        ...draftSave,
        consultationId: buildConsultationId(appointmentId, userId),
        appointmentId,
        baseRevision: 0,
      },
      maxLengths: { reason: 50_000, notes: 50_000, assessment: 50_000, planChanges: 50_000, weightKg: 200 },
    },
    'saveDraft (stored)': {
      permissions: CLINICAL_EDIT,
      request: { ...draftSave, consultationId: 'home-draft', appointmentId: null, baseRevision: 1 },
    },
    discardDraft: {
      permissions: CLINICAL_EDIT,
      request: { consultationId: 'home-draft', baseRevision: 1, unacknowledgedSaveIds: ['first-save'] },
    },
    signConsultation: { permissions: CLINICAL_EDIT, request: { consultationId: 'home-draft', revision: 1 } },
    addAddendum: {
      permissions: CLINICAL_EDIT,
      request: { consultationId: 'home-signed', addendumId: 'addendum', text, language: 'en' },
      maxLengths: { text: 50_000 },
    },

    'createConversation (direct)': {
      permissions: CHAT,
      request: { conversationId: 'home-new-conversation', kind: 'direct', patientIds: [patientId] },
    },
    'createConversation (group)': {
      permissions: CHAT,
      request: { conversationId: 'home-new-conversation', kind: 'group', patientIds: [patientId], title: text },
      maxLengths: { title: 200 },
    },
    updateConversation: {
      permissions: CHAT,
      request: { conversationId, title: text, addedPatientIds: [patientId], removedPatientIds: ['former-member'] },
      maxLengths: { title: 200 },
    },
    markConversationRead: { permissions: CHAT, request: { conversationId } },

    'startMediaUpload (test)': {
      permissions: CLINICAL_EDIT,
      request: { ...upload, parentType: 'test', parentId: 'home-test', patientId },
    },
    'startMediaUpload (consultation)': {
      permissions: CLINICAL_EDIT,
      request: { ...upload, parentType: 'consultation', parentId: 'home-draft', patientId, durationSeconds: 30 },
    },
    'startMediaUpload (conversation)': {
      permissions: CHAT,
      request: { ...upload, parentType: 'conversation', parentId: conversationId },
    },
    uploadMediaChunk: {
      permissions: CLINICAL_EDIT,
      request: { key: 'home-started', chunkIndex: 0, base64: PNG_BYTES.toString('base64') },
    },
    completeMediaUpload: { permissions: CLINICAL_EDIT, request: { key: 'home-uploaded' } },
    getMediaUrl: { permissions: CLINICAL_VIEW, request: { key: 'home-file' } },
    removeMedia: { permissions: CLINICAL_EDIT, request: { key: 'home-file' } },

    createPlanPdf: { permissions: CLINICAL_VIEW, request: { planId: 'home-plan', language: 'en' } },
    createProgressPdf: { permissions: CLINICAL_VIEW, request: { patientId, language: 'en' } },

    reportPost: {
      permissions: ['community'],
      isCrossPractice: true,
      request: { threadId: 'thread', replyId: 'reply' },
    },
  };
}

/** Returns the rows of `buildCallableTable`, each with its key as `title` and its callable's `name`. */
export function listCallableRows(userId) {
  return Object.entries(buildCallableTable(userId)).map(([title, row]) => ({
    title,
    name: title.split(' ')[0],
    role: 'associate',
    maxLengths: {},
    ...row,
  }));
}
