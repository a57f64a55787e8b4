import { detectAttachmentType } from './attachmentTypes';

describe('detectAttachmentType', () => {
  it.each([
    ['photo.jpeg', 'image'],
    ['scan.PNG', 'image'],
    ['IMG_0042.HEIC', 'image'],
    ['invoice.pdf', 'pdf'],
    ['letter.doc', 'word'],
    ['Notice.DOCX', 'word'],
    ['costs.xls', 'excel'],
    ['costs.2027.xlsx', 'excel'],
    ['memo.m4a', 'audio'],
    ['memo.mp3', 'audio'],
    ['memo.aac', 'audio'],
    ['memo.wav ', 'audio'],
  ])('uses the extension of %s when the MIME type is generic', (fileName, expectedType) => {
    expect(detectAttachmentType({ fileName, mime: 'application/octet-stream' })).toBe(expectedType);
  });

  it.each([
    ['application/pdf', 'pdf'],
    ['Application/PDF; charset=binary', 'pdf'],
    ['image/jpg', 'image'],
    ['image/heif', 'image'],
    ['audio/x-m4a', 'audio'],
    ['audio/x-wav', 'audio'],
  ])('uses the MIME type %s when there is no name', (mime, expectedType) => {
    expect(detectAttachmentType({ fileName: null, mime })).toBe(expectedType);
  });

  it('accepts an Office file that is reported as a ZIP archive', () => {
    expect(detectAttachmentType({ fileName: 'Notice.docx', mime: 'application/zip' })).toBe('word');
  });

  it('uses the MIME type when the text after the last dot is no extension', () => {
    expect(detectAttachmentType({ fileName: 'Report v1.2', mime: 'application/pdf' })).toBe('pdf');
  });

  it.each([
    ['clip.mp4', 'video/mp4'],
    ['animation.gif', 'image/gif'],
    ['song.ogg', 'audio/ogg'],
    ['invoice.pdf.exe', null],
    ['costs.csv', 'application/vnd.ms-excel'],
    ['pdf', null],
    [null, null],
  ])('refuses %s of type %s', (fileName, mime) => {
    expect(detectAttachmentType({ fileName, mime })).toBeNull();
  });
});
