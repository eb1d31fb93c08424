// The icon and display name of each kind of item.

const KINDS = {
  directory: { icon: 'folder', label: 'Folder' },
  image: { icon: 'image', label: 'Image' },
  video: { icon: 'film', label: 'Video' },
  pdf: { icon: 'file-text', label: 'PDF' },
  audio: { icon: 'music', label: 'Audio' },
  other: { icon: 'file', label: 'File' },
}

export const getKindInfo = (item) => KINDS[item.isDir ? 'directory' : item.kind]
