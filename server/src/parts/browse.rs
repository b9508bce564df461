//! The wire format of eBay's Browse API, in which every response field is optional.

use std::ops::RangeInclusive;

use serde::Deserialize;

use super::query::{Fitment, MAX_PAGE, PAGE_SIZE, SearchQuery};
use super::{ListingPrice, PartListing, PartListingPage};

pub const SEARCH_PATH: &str = "/buy/browse/v1/item_summary/search";
/// "Car & Truck Parts & Accessories". A compatibility filter requires a category.
const PARTS_CATEGORY_ID: &str = "6030";
const FITMENT_ERROR_IDS: RangeInclusive<u32> = 12503..=12506;

pub fn build_query_pairs(query: &SearchQuery) -> Vec<(&'static str, String)> {
    let mut pairs = vec![
        ("q", query.keywords.clone()),
        ("limit", PAGE_SIZE.to_string()),
        ("offset", (query.page * PAGE_SIZE).to_string()),
    ];
    if let Some(Fitment { year, make, model }) = &query.fitment {
        // Semicolons and colons delimit the filter.
        let [make, model] = [make, model].map(|value| value.replace([';', ':'], " "));
        let filter = format!("Year:{year};Make:{make};Model:{model}");
        pairs.push(("category_ids", PARTS_CATEGORY_ID.to_owned()));
        pairs.push(("compatibility_filter", filter));
    }
    pairs
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SearchResponse {
    #[serde(default)]
    item_summaries: Vec<ItemSummary>,
    next: Option<String>,
}

impl SearchResponse {
    pub fn into_listing_page(self, page: u32) -> PartListingPage {
        let summaries = self.item_summaries.into_iter();
        PartListingPage {
            items: summaries.filter_map(ItemSummary::into_listing).collect(),
            next_page: (self.next.is_some() && page < MAX_PAGE).then_some(page + 1),
        }
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ItemSummary {
    title: Option<String>,
    item_web_url: Option<String>,
    image: Option<Image>,
    price: Option<Amount>,
}

impl ItemSummary {
    /// Returns `None` for an item without a title or a URL.
    fn into_listing(self) -> Option<PartListing> {
        Some(PartListing {
            title: self.title?,
            url: self.item_web_url?,
            price: self.price.and_then(Amount::into_price),
            image: self.image.and_then(|image| image.image_url),
        })
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Image {
    image_url: Option<String>,
}

#[derive(Deserialize)]
struct Amount {
    value: Option<String>,
    currency: Option<String>,
}

impl Amount {
    fn into_price(self) -> Option<ListingPrice> {
        Some(ListingPrice {
            value: self.value?.try_into().ok()?,
            currency: self.currency?,
        })
    }
}

#[derive(Debug, Default, Deserialize)]
pub struct ErrorResponse {
    errors: Vec<ErrorDetail>,
}

#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
struct ErrorDetail {
    error_id: u32,
}

impl ErrorResponse {
    pub fn is_fitment_error(&self) -> bool {
        let mut error_ids = self.errors.iter().map(|error| error.error_id);
        error_ids.any(|error_id| FITMENT_ERROR_IDS.contains(&error_id))
    }
}

#[cfg(test)]
mod tests {
    use serde_json::{Value, json};

    use super::*;

    const ITEM_URL: &str = "https://listings.example/1";

    fn convert_response(body: Value, page: u32) -> Value {
        let response: SearchResponse = serde_json::from_value(body).unwrap();
        serde_json::to_value(response.into_listing_page(page)).unwrap()
    }

    #[test]
    fn drops_an_item_without_a_url() {
        let page = convert_response(json!({ "itemSummaries": [{ "title": "Rotor" }] }), 0);

        assert_eq!(page["items"], json!([]));
    }

    #[test]
    fn keeps_an_item_whose_price_and_image_are_incomplete() {
        let item = json!({ "title": "Rotor", "itemWebUrl": ITEM_URL, "price": {}, "image": {} });

        let page = convert_response(json!({ "itemSummaries": [item] }), 0);

        assert_eq!(
            page["items"],
            json!([{ "title": "Rotor", "url": ITEM_URL }])
        );
    }

    #[test]
    fn offers_no_page_beyond_the_result_limit() {
        let page = convert_response(json!({ "next": ITEM_URL }), MAX_PAGE);

        assert_eq!(page, json!({ "items": [] }));
    }

    #[test]
    fn removes_delimiters_from_the_compatibility_filter() {
        let query = SearchQuery {
            keywords: "rotor".to_owned(),
            page: 0,
            fitment: Some(Fitment {
                year: 2019,
                make: "Honda".to_owned(),
                model: "CR-V;EX".to_owned(),
            }),
        };

        let expected_filter = "Year:2019;Make:Honda;Model:CR-V EX".to_owned();
        assert!(build_query_pairs(&query).contains(&("compatibility_filter", expected_filter)));
    }
}
