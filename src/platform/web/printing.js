let printFrame;

/** Opens the browser's print dialog with one page per label of `job`. */
async function openPrintDialog(job, labelSize) {
  const {renderLabelDocument} = await import('./labelDocument.js');
  const srcdoc = renderLabelDocument(job, labelSize);
  // print() does not block in every browser, so a frame stays until the next job replaces it.
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc,
    inert: true,
    ariaHidden: 'true',
    style: 'position: fixed; width: 0; height: 0; border: 0',
  });
  printFrame = frame;
  await new Promise(resolve => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
  // Keyboard-wedge scans go to the focused window.
  window.focus();
}

export default {printing: {openPrintDialog}};
