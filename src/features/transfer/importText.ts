import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import {
  ImportRefused,
  MAX_FOLDER_DEPTH,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_FOLDERS,
  MAX_IMPORT_LINKS,
  type ImportFormat,
  type ImportRemark,
} from '@/core';

export function formatText(format: ImportFormat): string {
  switch (format) {
    case 'browserHtml':
      return t`Browser HTML`;
    case 'pocketHtml':
      return t`Pocket export`;
    case 'json':
      return t`JSON export`;
    case 'xml':
      return t`XML export`;
    case 'zip':
      return t`Zip file`;
    case 'csv':
      return t`CSV table`;
    case 'list':
      return t`List of links`;
  }
}

export function refusalText(error: unknown): string {
  if (!(error instanceof ImportRefused)) return t`The file couldn't be read`;
  const { reason, row = 0 } = error;
  const megabytes = MAX_IMPORT_BYTES / 1e6;
  const links = i18n.number(MAX_IMPORT_LINKS);
  const folders = i18n.number(MAX_IMPORT_FOLDERS);
  const levels = i18n.number(MAX_FOLDER_DEPTH);
  switch (reason) {
    case 'empty':
      return t`This file is empty`;
    case 'notText':
      return t`This is not a text file. It may be a picture or a document.`;
    case 'officeFile':
      return t`This is a spreadsheet or a document. Save it as CSV or as plain text.`;
    case 'brokenArchive':
      return t`This packed file is damaged, cut short or protected by a password`;
    case 'brokenXml':
      return t`This XML file is damaged or cut short. Export it again.`;
    case 'notUtf8':
      return t`This file's text is not UTF-8. Save it again as UTF-8.`;
    case 'unknownFormat':
      return t`This is not a bookmark export, a table with a “url” column or a list of links`;
    case 'brokenJson':
      return t`This JSON file is damaged or cut short. Export it again.`;
    case 'unclosedQuote':
      return t`A quotation mark in row ${row} is not closed`;
    case 'noLinks':
      return t`There are no links in this file`;
    case 'tooLarge':
      return t`This file holds more than ${megabytes} MB. Split it and import the parts.`;
    case 'tooManyLinks':
      return t`This file has more than ${links} links. Split it and import the parts.`;
    case 'tooManyFolders':
      return t`This file has more than ${folders} folders`;
    case 'tooDeep':
      return t`Folders in this file are nested more than ${levels} deep`;
  }
}

export function remarkText(remark: ImportRemark): string {
  const value = 'value' in remark ? remark.value : '';
  switch (remark.kind) {
    case 'skipped':
      if (remark.problem === 'otherScheme') return t`Skipped: not an http or https link`;
      if (remark.problem === 'cutOff') return t`Skipped: the link is cut off`;
      if (remark.problem === 'severalLinks') return t`Skipped: several links in the place of one`;
      return remark.problem === 'tooLong' ? t`Skipped: longer than 4,096 characters` : t`Skipped: not a link`;
    case 'titleShortened':
      return t`Title shortened to the 1,024 bytes that the server keeps`;
    case 'highlightShortened':
      return t`A very long highlight, or its note, was shortened`;
    case 'noteShortened':
      return t`Description shortened to the 1,024 bytes that the server keeps`;
    case 'folderShortened':
      return t`Folder name shortened to 1,024 bytes`;
    case 'tagDropped':
      return t`Tag “${value}” left out: the server can't store it`;
    case 'dateUnread':
      return t`Date “${value}” left out: write it as year-month-day`;
  }
}
