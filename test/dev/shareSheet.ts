/** Stands in for a phone's share sheet: files given to this hidden input arrive as if another app had sent them. */
export function addShareSheet(): void {
  const input = Object.assign(document.createElement('input'), {
    id: 'STAND_IN-share-sheet',
    type: 'file',
    multiple: true,
    hidden: true,
  });
  input.addEventListener('change', () => {
    const dataTransfer = new DataTransfer();
    for (const file of input.files ?? []) dataTransfer.items.add(file);
    document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    input.value = '';
  });
  document.body.append(input);
}
