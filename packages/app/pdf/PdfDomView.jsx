'use dom'
// The root of the code that needs a DOM. Expo runs it in a web view on a phone, and inline on desktop.
import { PdfDocument } from './PdfDocument.jsx'
import { PdfThumbnailJob } from './PdfThumbnailJob.jsx'

export default function PdfDomView({ thumbnailJob, ...props }) {
  if (thumbnailJob) return <PdfThumbnailJob {...thumbnailJob} onEvent={props.onEvent} />
  return <PdfDocument {...props} />
}
