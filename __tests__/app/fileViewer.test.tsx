import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { clampTransform, zoomAroundPoint } from '../../src/screens/FileViewerScreen/zoomTransform';
import { createDocument } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { createPdfBytes, PNG_BYTES } from '../support/mediaFiles';
import { renderPatientFile } from '../support/patientScreens';
import { uploadTestFile } from '../support/uploadTestFile';
import { pressButton, selectTab } from '../support/userActions';

describe('the file viewer', () => {
  const testId = randomUUID();
  let practice;
  let patientId;

  beforeAll(async () => {
    practice = await createSyncedPractice();
    patientId = (await practice.createPatient()).id;
  });

  /** Opens a test that has no stored content type, as the computer version writes it. */
  async function renderTestWithFile(bytes) {
    const app = await renderPatientFile(practice.owner);
    const fileKey = await uploadTestFile(app.dependencies, bytes, { testId, patientId });
    await createDocument('tests', { id: testId, patientId, name: 'Scan', takenOn: '2026-11-03', fileKey });
    await selectTab('Tests');
    await pressButton(/^Scan/);
    return { app, fileKey };
  }

  function findPdfView(app) {
    return waitFor(() => screen.UNSAFE_getByType(app.device.views.PdfView));
  }

  test('opens a downloaded PDF again offline', async () => {
    const bytes = createPdfBytes();
    const { app } = await renderTestWithFile(bytes);
    await pressButton('Open file');
    await findPdfView(app);
    await pressButton('Back');
    await waitFor(() => expect(screen.UNSAFE_queryAllByType(app.device.views.PdfView).length).toBe(0));
    app.setOnline(false);

    await pressButton('Open file');

    expect((await findPdfView(app)).props.uri).toContain(bytes.toString('base64'));
  });

  test('says that a file is not saved on the phone, and loads it on reconnecting', async () => {
    const { app } = await renderTestWithFile(PNG_BYTES);
    app.setOnline(false);
    await pressButton('Open file');
    await screen.findByText('Not saved on this phone');

    app.setOnline(true);

    expect(await screen.findByRole('img', { name: 'Scan' })).toBeOnTheScreen();
  });

  test('offers Retry after a failed download', async () => {
    const { app } = await renderTestWithFile(PNG_BYTES);
    app.proxy.setMode('cut', ['functions']);
    await pressButton('Open file');
    await screen.findByText('Couldn’t load this');
    app.proxy.setMode('connected');

    await pressButton('Retry');

    expect(await screen.findByRole('img', { name: 'Scan' })).toBeOnTheScreen();
  });

  test('shows "Not allowed" when the server denies the key', async () => {
    const { fileKey } = await renderTestWithFile(PNG_BYTES);
    await practice.owner.api.removeMedia({ key: fileKey });

    await pressButton('Open file');

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });

  test('explains a PDF that cannot be decoded', async () => {
    const { app } = await renderTestWithFile(createPdfBytes());
    await pressButton('Open file');

    fireEvent(await findPdfView(app), 'error');

    expect(await screen.findByText('This file can’t be shown')).toBeOnTheScreen();
  });

  test('zooms an image by a pinch, moves it by a pan and resets it by a double tap', async () => {
    await renderTestWithFile(PNG_BYTES);
    await pressButton('Open file');
    const image = await screen.findByRole('img', { name: 'Scan' });
    fireEvent(image, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
    const getTransform = () => Object.assign({}, ...getAnimatedStyle(image).transform);
    const center = { focalX: 200, focalY: 400 };

    fireGestureHandler(
      getByGestureTestId('imagePinch'),
      [1, 1, 1, 3].map((scale) => ({ ...center, scale })),
    );
    fireGestureHandler(
      getByGestureTestId('imagePan'),
      [0, 0, 0, 50].map((translationX) => ({ translationX })),
    );
    await waitFor(() => expect(getTransform()).toEqual({ scale: 3, translateX: 50, translateY: 0 }));

    fireGestureHandler(getByGestureTestId('imageDoubleTap'));
    await waitFor(() => expect(getTransform()).toEqual({ scale: 1, translateX: 0, translateY: 0 }));
  });
});

describe('the zoom transform', () => {
  const bounds = { viewport: { width: 400, height: 800 }, content: { width: 400, height: 600 } };

  test('keeps the image fixed under the focal point', () => {
    expect(zoomAroundPoint({ scale: 1, x: 0, y: 0 }, 2, { x: 100, y: 450 }, bounds)).toEqual({
      scale: 2,
      x: 100,
      y: -50,
    });
  });

  test.each([
    [0.1, 1],
    [100, 6],
  ])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
    expect(zoomAroundPoint({ scale: 2, x: 0, y: 0 }, factor, { x: 0, y: 0 }, bounds).scale).toBe(expectedScale);
  });

  test('stops a pan at the edges of the image', () => {
    expect(clampTransform({ scale: 2, x: 999, y: -999 }, bounds)).toEqual({ scale: 2, x: 200, y: -200 });
  });
});
