//! JSON that contains only ASCII. One other character makes a JavaScript engine transcode a whole
//! response to UTF-16, which doubles its memory.

use std::io::{self, Write};

use serde::Serialize;
use serde_json::Serializer;
use serde_json::ser::Formatter;

/// Like `serde_json::to_writer`, but writes each non-ASCII character as `\u` escapes.
pub fn write_ascii_json(writer: impl Write, value: &impl Serialize) -> serde_json::Result<()> {
    value.serialize(&mut Serializer::with_formatter(writer, AsciiFormatter))
}

struct AsciiFormatter;

impl Formatter for AsciiFormatter {
    fn write_string_fragment<W>(&mut self, writer: &mut W, fragment: &str) -> io::Result<()>
    where
        W: ?Sized + Write,
    {
        if fragment.is_ascii() {
            return writer.write_all(fragment.as_bytes());
        }
        for code_unit in fragment.encode_utf16() {
            match u8::try_from(code_unit) {
                Ok(byte) if byte.is_ascii() => writer.write_all(&[byte])?,
                _ => write!(writer, "\\u{code_unit:04x}")?,
            }
        }
        Ok(())
    }

    /// Valid JSON has non-ASCII characters only inside its strings.
    fn write_raw_fragment<W>(&mut self, writer: &mut W, fragment: &str) -> io::Result<()>
    where
        W: ?Sized + Write,
    {
        self.write_string_fragment(writer, fragment)
    }
}

#[cfg(test)]
mod tests {
    use serde_json::value::RawValue;

    use super::*;

    fn format_ascii_json(value: &impl Serialize) -> String {
        let mut output = Vec::new();
        write_ascii_json(&mut output, value).unwrap();
        String::from_utf8(output).unwrap()
    }

    #[test]
    fn escapes_an_accented_letter() {
        assert_eq!(format_ascii_json(&"Peña"), r#""Pe\u00f1a""#);
    }

    #[test]
    fn escapes_an_emoji_as_a_surrogate_pair() {
        assert_eq!(format_ascii_json(&"🔧"), r#""\ud83d\udd27""#);
    }

    #[test]
    fn escapes_the_strings_of_a_raw_value() {
        let value = RawValue::from_string(r#"{"name": "Peña"}"#.to_owned()).unwrap();

        assert_eq!(format_ascii_json(&value), r#"{"name": "Pe\u00f1a"}"#);
    }
}
