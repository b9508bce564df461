//! A search request, validated and normalized so that equal searches share a cache entry.

use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::ApiError;

pub const PAGE_SIZE: u32 = 25;
/// eBay serves the first 10,000 results of a search.
pub const MAX_PAGE: u32 = 10_000 / PAGE_SIZE - 1;
/// eBay ignores the rest of a longer query.
const MAX_KEYWORDS_LENGTH: usize = 100;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchParams {
    /// Keywords or a part number. Only the first 100 characters count.
    q: String,
    /// Zero-based page index; defaults to 0.
    page: Option<u32>,
    /// With `make` and `model`, limits the search to parts for that vehicle.
    year: Option<u16>,
    make: Option<String>,
    model: Option<String>,
}

#[derive(Clone, PartialEq, Eq, Hash)]
pub struct Fitment {
    pub year: u16,
    pub make: String,
    pub model: String,
}

#[derive(Clone, PartialEq, Eq, Hash)]
pub struct SearchQuery {
    pub keywords: String,
    pub page: u32,
    pub fitment: Option<Fitment>,
}

impl SearchQuery {
    /// The same search with the vehicle among its keywords, or `None` if it has no vehicle.
    pub fn move_fitment_to_keywords(&self) -> Option<Self> {
        let Fitment { year, make, model } = self.fitment.as_ref()?;
        Some(Self {
            keywords: normalize_keywords(&format!("{year} {make} {model} {}", self.keywords)),
            page: self.page,
            fitment: None,
        })
    }
}

impl TryFrom<SearchParams> for SearchQuery {
    type Error = ApiError;

    fn try_from(params: SearchParams) -> Result<Self, ApiError> {
        let keywords = normalize_keywords(&params.q);
        if keywords.is_empty() {
            return Err(ApiError::InvalidRequest("q must not be blank".to_owned()));
        }
        let page = params.page.unwrap_or(0);
        if page > MAX_PAGE {
            return Err(ApiError::InvalidRequest(format!(
                "page must be at most {MAX_PAGE}, got {page}"
            )));
        }
        let fitment = match (params.year, params.make, params.model) {
            (Some(year), Some(make), Some(model)) => Some(Fitment { year, make, model }),
            (None, None, None) => None,
            _ => {
                return Err(ApiError::InvalidRequest(
                    "year, make and model must be given together".to_owned(),
                ));
            }
        };
        Ok(Self {
            keywords,
            page,
            fitment,
        })
    }
}

fn normalize_keywords(text: &str) -> String {
    let words: Vec<&str> = text.split_whitespace().collect();
    let keywords = words.join(" ").to_lowercase();
    keywords.chars().take(MAX_KEYWORDS_LENGTH).collect()
}
