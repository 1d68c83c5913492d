import { randomUUID } from 'node:crypto';

import { tapButton, tapTab } from './phone';
import { callApi, createAnimal, createGroup, getDate, getServerUrl } from './server';

export const PDF_FILE = {
  name: 'Blood test.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'),
};

export async function createGroupWithDog(fields = {}) {
  const group = await createGroup();
  return { group, animal: await createAnimal(group, { name: 'Duke', species: 'Dog', ...fields }) };
}

export function createHealthEntry(group, animal, fields) {
  const entry = { id: randomUUID(), animalId: animal.id, type: 'vaccine', date: getDate(), ...fields };
  return callApi(group.owner, 'POST', '/health-entries', entry);
}

export async function createDocument(group, animal, { name, buffer }) {
  const id = randomUUID();
  const body = new FormData();
  for (const [field, value] of Object.entries({ id, fileName: name, kind: 'vet' })) body.append(field, value);
  body.append('file', new Blob([buffer]), name);
  const headers = { Authorization: `Bearer ${group.owner.token}` };
  const response = await fetch(`${getServerUrl()}/animals/${animal.id}/documents`, {
    method: 'POST',
    headers,
    body,
  });
  if (!response.ok)
    throw new Error(`Uploading ${name} returned ${response.status}: ${await response.text()}`);
  return { id };
}

export async function openAnimalTab(page, animalName, tabName) {
  await tapTab(page, 'Animals');
  await tapButton(page, animalName);
  await tapTab(page, tabName);
}

/** Draws a landscape with a ball, in colours that depend on `hue`. */
export async function drawPhoto(page, hue = 0) {
  const dataUrl = await page.evaluate((ballHue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
    const context = canvas.getContext('2d');
    const fillCircle = (color, x, y, radius) => {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    };
    fillCircle(`hsl(${200 + ballHue / 6} 80% 82%)`, 600, 450, 800);
    fillCircle('#ffe9a0', 880, 190, 110);
    fillCircle('#8fcf8a', 150, 1350, 900);
    fillCircle('#6dba74', 1050, 1480, 950);
    fillCircle(`hsl(${ballHue} 75% 58%)`, 540, 620, 130);
    return canvas.toDataURL('image/jpeg');
  }, hue);
  return {
    name: `photo-${hue}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** Taps `buttonName`, then `sourceName` in its sheet, and answers the picker with `files`. */
export async function chooseFiles(page, buttonName, sourceName, files) {
  await tapButton(page, buttonName);
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, sourceName);
  await (await fileChooser).setFiles(files);
}
